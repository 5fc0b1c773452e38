const de = {
  sources: { library: 'Foto auswählen', camera: 'Foto aufnehmen', pdf: 'PDF auswählen' },
  photoPosition: 'Foto {{position}} von {{total}}',
  openFile: '{{fileName}} öffnen',
  uploading: '{{fileName}} wird hochgeladen',
  uploadFailed: 'Upload fehlgeschlagen',
  waitingForNetwork: 'Wartet auf Verbindung',
  removeRefusedFiles: 'Entferne zuerst die abgelehnten Dateien.',
  denied: {
    title: 'Zugriff nicht erlaubt',
    library:
      'Lichthof braucht Zugriff auf deine Fotos, damit du eines auswählen kannst. Hochgeladen wird nur, was du auswählst.',
    camera: 'Lichthof braucht Zugriff auf die Kamera, damit du ein Foto aufnehmen kannst.',
    pdf: 'Lichthof braucht Zugriff auf deine Dateien, damit du ein PDF anhängen kannst. Hochgeladen wird nur, was du auswählst.',
    openSettings: 'Einstellungen öffnen',
  },
  refusals: {
    tooLarge: 'Die Datei ist größer als 10 MB.',
    tooManyPixels: 'Das Bild hat mehr als 50 Megapixel.',
    empty: 'Die Datei ist leer.',
    unsupportedType: 'Dieses Dateiformat wird nicht unterstützt.',
    damaged: 'Die Datei ist beschädigt oder kein Bild oder PDF.',
    fileMissing: 'Die Datei ist nicht mehr auf diesem Gerät.',
    uploadExpired: 'Eine Datei ist nicht mehr verfügbar. Füg sie bitte neu hinzu.',
  },
};

const en: typeof de = {
  sources: { library: 'Choose a photo', camera: 'Take a photo', pdf: 'Choose a PDF' },
  photoPosition: 'Photo {{position}} of {{total}}',
  openFile: 'Open {{fileName}}',
  uploading: 'Uploading {{fileName}}',
  uploadFailed: 'Upload failed',
  waitingForNetwork: 'Waiting for a connection',
  removeRefusedFiles: 'Remove the refused files first.',
  denied: {
    title: 'Access not allowed',
    library: 'Lichthof needs access to your photos so that you can choose one. Only what you choose is uploaded.',
    camera: 'Lichthof needs access to the camera so that you can take a photo.',
    pdf: 'Lichthof needs access to your files so that you can attach a PDF. Only what you choose is uploaded.',
    openSettings: 'Open settings',
  },
  refusals: {
    tooLarge: 'The file is larger than 10 MB.',
    tooManyPixels: 'The image has more than 50 megapixels.',
    empty: 'The file is empty.',
    unsupportedType: 'This file format is not supported.',
    damaged: 'The file is damaged or is not an image or PDF.',
    fileMissing: 'The file is no longer on this device.',
    uploadExpired: 'A file is no longer available. Please add it again.',
  },
};

export const media = { de, en };
