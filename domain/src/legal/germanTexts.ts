import type { LegalDocuments, Operator } from './types';

const DELETED_DATA =
  'Wir löschen deine Adresse, dein Profil, deine Beiträge, Kommentare, Inserate, Gebote, Projekte, Bewerbungen, Dateien, Mitteilungen, Gerätekennungen, Einstellungen, Merklisten und Blockierungen. Deine laufenden Auktionen enden ohne Zuschlag. Dein Zugang endet sofort, die Löschung ist in der Regel nach einer halben Stunde abgeschlossen.';
const RETAINED_DATA =
  'Der Text deiner Nachrichten bleibt in den Chats, deine Umfragen und die Zählung deiner Stimmen bleiben ebenfalls, jeweils ohne dein Profil. Lösch eine Nachricht oder Umfrage vorher, wenn sie nicht bleiben soll. Meldungen und ihre Belege bleiben bis sechs Monate nach der Entscheidung bei der Moderation; die Entscheidung selbst bleibt mit der zufälligen Kennung deines Kontos gespeichert. Solange über eine Meldung zu dir nicht entschieden ist, behalten wir einen Hashwert deiner Adresse, damit eine Sperre noch für sie gelten kann. War dein Konto gesperrt oder wird es dann gesperrt, behalten wir diesen Hashwert, damit sich die Adresse nicht neu registrieren kann, bis ein Widerspruch Erfolg hat (Art. 6 Abs. 1 lit. f DSGVO). Sicherungskopien löschen wir nach 14 Tagen.';

export function getGermanLegalDocuments({ name, address, email }: Operator): LegalDocuments {
  return {
    imprint: {
      title: 'Impressum',
      sections: [
        { heading: 'Anbieter nach § 5 DDG', text: `${name}\n${address}` },
        { heading: 'Kontakt', text: email },
        {
          heading: 'Kontaktstelle nach Art. 11 und 12 DSA',
          text: `Behörden und Mitglieder erreichen uns auf Deutsch oder Englisch unter ${email}.`,
        },
      ],
    },
    privacy: {
      title: 'Datenschutzerklärung',
      sections: [
        { heading: 'Verantwortlich', text: `${name}\n${address}\n${email}` },
        {
          heading: 'Keine Werbung, kein Tracking',
          text: 'Lichthof zeigt keine Werbung, enthält keine Analysedienste und fragt deinen Standort nicht ab.',
        },
        {
          heading: 'Anmeldung',
          text: 'Wir speichern deine Hochschul-Adresse, um deine Zugehörigkeit zu prüfen und dich anzumelden (Art. 6 Abs. 1 lit. b DSGVO). Andere Mitglieder sehen sie nie. Link und Code aus der E-Mail gelten 30 Minuten und werden nur als Hashwert gespeichert. Unbestätigte Konten löschen wir nach einer Woche.',
        },
        {
          heading: 'Profil und Inhalte',
          text: 'Angemeldete Mitglieder sehen deinen Anzeigenamen, Studiengang, dein Semester, Profilbild und deine Hochschule sowie deine Beiträge, Kommentare und Anhänge. Wir speichern sie, bis du sie löschst (Art. 6 Abs. 1 lit. b DSGVO). Aus Fotos entfernen wir Metadaten wie den Aufnahmeort; PDFs bleiben unverändert. Hochgeladene Dateien, die du nicht veröffentlichst, löschen wir innerhalb von drei Tagen.',
        },
        {
          heading: 'Markt',
          text: 'Angemeldete Mitglieder sehen deine Inserate mit Fotos und der Stadt, die du wählst, sowie deine Gebote mit Profil, Betrag und Uhrzeit. Beides speichern wir, bis das Inserat gelöscht wird (Art. 6 Abs. 1 lit. b DSGVO). Zahlungsdaten verarbeiten wir nicht.',
        },
        {
          heading: 'Merkliste und Links',
          text: 'Gemerkte Inserate und gespeicherte Suchen speichern wir, bis du sie entfernst. Neue Inserate gleichen wir mit diesen Suchen ab, um dich zu benachrichtigen (Art. 6 Abs. 1 lit. b DSGVO). Andere Mitglieder sehen beides nicht, auch nicht die Person, deren Inserat du dir merkst. Die Webseite eines geteilten Links zeigt keine Inhalte.',
        },
        {
          heading: 'Projekte',
          text: 'Angemeldete Mitglieder sehen deine Projekte und die Zahl ihrer Bewerbungen. Deine Bewerbung samt Profil sieht nur, wer das Projekt leitet; nach einer Zusage sehen dich auch die Mitglieder des Team-Chats. Wir speichern Bewerbungen, auch zurückgezogene, bis das Projekt gelöscht wird (Art. 6 Abs. 1 lit. b DSGVO).',
        },
        {
          heading: 'Umfragen',
          text: 'In einer namentlichen Umfrage sehen alle, die die Umfrage sehen können, dein Profil bei deiner Wahl. In einer anonymen Umfrage speichern wir nur, dass und wann du abgestimmt hast, und zeigen das niemandem sonst; deine Wahl fließt in die Zählung ein und bleibt ansonsten auf deinem Gerät. Stimmen werden mit ihrer Umfrage gelöscht (Art. 6 Abs. 1 lit. b DSGVO). Das Ergebnis-PDF und die öffentliche Seite, die seine Prüfsumme bestätigt, nennen kein Mitglied.',
        },
        {
          heading: 'Mitteilungen und Blockieren',
          text: 'Deine Mitteilungen bewahren wir 90 Tage auf. Wir speichern deine Sprache, deine Einstellungen für Mitteilungen und wen du blockierst; andere Mitglieder sehen davon nichts (Art. 6 Abs. 1 lit. b DSGVO). Erlaubst du Push-Mitteilungen, speichern wir bis zur Abmeldung eine Kennung deines Geräts und übermitteln sie mit dem Text jeder Mitteilung an Apple (iOS) oder Google (Android), auch in die USA. Die Erlaubnis kannst du jederzeit in den Systemeinstellungen widerrufen (Art. 6 Abs. 1 lit. a DSGVO).',
        },
        {
          heading: 'Chats',
          text: 'Nur die Mitglieder eines Chats können seine Nachrichten und Fotos in der App lesen; wer einer Gruppe beitritt, sieht auch die früheren Nachrichten. Chats sind nicht Ende-zu-Ende-verschlüsselt. Wir speichern eine Nachricht, bis du sie löschst oder das letzte Mitglied die Gruppe verlässt, außerdem, wie weit du gelesen und welche Chats du stummgeschaltet hast (Art. 6 Abs. 1 lit. b DSGVO). Eine Push-Mitteilung nennt Absender und Gruppe, nie den Text.',
        },
        {
          heading: 'Suche',
          text: 'Angemeldete Mitglieder finden deine Inhalte über deren Wörter und dich über deinen Anzeigenamen (Art. 6 Abs. 1 lit. b DSGVO). In den Einstellungen kannst du abschalten, dass du per Name auffindbar bist. Unser Server nutzt deine Eingabe nur, um die Suche zu beantworten; die Liste deiner letzten Suchen bleibt auf deinem Gerät.',
        },
        {
          heading: 'Meldungen und Moderation',
          text: 'Meldet ein Mitglied etwas, speichern wir die Kennung seines Kontos, den Grund und die Details sowie eine Kopie des Inhalts mit seinen Dateien und mit Name und Hochschule der Person, von der er stammt. Das sieht nur die Moderation; weiteren Zugriff auf private Chats hat sie nicht. Die betroffene Person erfährt nicht, wer gemeldet hat. Meldung und Kopie bleiben auch erhalten, wenn der Inhalt oder eines der Konten gelöscht wird; wir löschen sie sechs Monate nach der Entscheidung. Die Entscheidung, ihre Begründung und die Kennungen des Inhalts, des betroffenen Kontos und der moderierenden Person bewahren wir auf, damit sie sich prüfen und zurücknehmen lässt (Art. 6 Abs. 1 lit. c und f DSGVO).',
        },
        {
          heading: 'Auf deinem Handy',
          text: 'Die App speichert deine Sitzung, Entwürfe und zuletzt geladene Inhalte, damit sie offline funktioniert. Beim Abmelden wird all das gelöscht.',
        },
        {
          heading: 'Sicherheit und Absturzberichte',
          text: 'Gegen Missbrauch zählen wir Anfragen je Konto, vor der Anmeldung je Hashwert der IP-Adresse, und löschen die Zähler nach wenigen Tagen. Serverprotokolle enthalten IP-Adressen und werden nach 30 Tagen gelöscht. Ein Absturzbericht enthält nur Fehlertyp, Programmstelle, App-Version und Betriebssystem, ohne Bezug zu deinem Konto (Art. 6 Abs. 1 lit. f DSGVO).',
        },
        {
          heading: 'Empfänger',
          text: 'In unserem Auftrag arbeiten Google (Firebase: Datenbank und Serverfunktionen in Frankfurt, Anmeldung auch in den USA auf Grundlage des EU-US Data Privacy Framework), ein Speicheranbieter für Dateien und ein E-Mail-Anbieter. Der Anmeldedienst erhält eine zufällige Kennung und deine IP-Adresse, nicht deine E-Mail-Adresse.',
        },
        {
          heading: 'Konto löschen',
          text: `Du kannst dein Konto jederzeit in den Einstellungen löschen. ${DELETED_DATA}\n\n${RETAINED_DATA}`,
        },
        {
          heading: 'Deine Rechte',
          text: `Mit „Meine Daten exportieren“ in den Einstellungen erhältst du deine Daten als JSON-Datei; deine Fotos und PDFs sind darin aufgelistet, aber nicht enthalten. Du kannst auch Auskunft, Berichtigung, Löschung, Einschränkung und Übertragung deiner Daten verlangen und der Verarbeitung widersprechen. Schreib dazu an ${email}. Du kannst dich außerdem bei einer Datenschutzaufsichtsbehörde beschweren.`,
        },
      ],
    },
    terms: {
      title: 'Nutzungsbedingungen',
      sections: [
        {
          heading: 'Wer mitmachen kann',
          text: `Lichthof ist ein kostenloses Angebot von ${name} für Studierende an deutschen Hochschulen ab 16 Jahren. Du brauchst eine eigene Hochschul-Adresse und darfst dein Konto nicht weitergeben.`,
        },
        {
          heading: 'Deine Inhalte',
          text: 'Deine Inhalte gehören dir. Du erlaubst uns, sie zu speichern und anderen Mitgliedern zu zeigen, bis du sie löschst. Nachrichten und Umfragen, die du nicht gelöscht hast, bleiben ohne dein Profil erhalten, wenn du dein Konto löschst. Teile nur, woran du die nötigen Rechte hast.',
        },
        {
          heading: 'Was nicht erlaubt ist',
          text: 'Verboten sind rechtswidrige Inhalte, Beleidigung, Belästigung, Betrug, Spam, gewerbliche Werbung, Ghostwriting und das automatisierte Auslesen von Daten.',
        },
        {
          heading: 'Inserate und Auktionen',
          text: 'Der Markt ist für private Angebote unter Mitgliedern. Wir sind an keinem Kauf oder Tausch beteiligt und wickeln kein Geld ab; Zahlung und Übergabe klärt ihr selbst. Biete nur, wenn du kaufen willst. Ob ein Gebot rechtzeitig ist, entscheidet die Uhr unseres Servers.',
        },
        {
          heading: 'Verstöße',
          text: `Du kannst jeden Inhalt und jedes Mitglied in der App melden. Jede Meldung prüft ein Mensch aus unserem Team; wir moderieren nicht automatisiert. Bei Verstößen können wir Inhalte ausblenden oder dein Konto sperren. Dann nennen wir dir den Grund und teilen der meldenden Person das Ergebnis mit. Auch während einer Sperre kannst du deine Daten exportieren und dein Konto löschen. Hinweise und Widersprüche nehmen wir unter ${email} entgegen; ist ein Widerspruch berechtigt, nehmen wir die Entscheidung zurück. Der Rechtsweg bleibt dir offen.`,
        },
        {
          heading: 'Haftung',
          text: 'Für Inhalte sind die Mitglieder verantwortlich, die sie einstellen. Wir haften bei Vorsatz, grober Fahrlässigkeit und bei Verletzung von Leben, Körper oder Gesundheit; sonst nur für den vorhersehbaren Schaden aus der Verletzung wesentlicher Pflichten.',
        },
        {
          heading: 'Ende und Recht',
          text: 'Du kannst deine Mitgliedschaft jederzeit beenden, indem du dein Konto in den Einstellungen löschst. Es gilt deutsches Recht; zwingende Verbraucherrechte bleiben unberührt.',
        },
      ],
    },
    'account-deletion': {
      title: 'Konto löschen',
      sections: [
        {
          heading: 'In der Lichthof-App',
          text: 'Tipp oben rechts auf dein Bild, öffne die Einstellungen und wähl „Konto löschen“. Willst du vorher eine Kopie, wähl „Meine Daten exportieren“. Bei einem gesperrten Konto findest du beides auf der Seite, die die Sperre erklärt.',
        },
        {
          heading: 'Ohne die App',
          text: `Schreib von der Hochschul-Adresse deines Kontos an ${email}, mit dem Betreff „Konto löschen“. Wir bitten dich per Antwort um eine Bestätigung und löschen das Konto spätestens nach einem Monat. Hast du die Adresse nicht mehr, sag uns Bescheid; dann vereinbaren wir einen anderen Nachweis.`,
        },
        { heading: 'Das wird gelöscht', text: DELETED_DATA },
        { heading: 'Das bleibt', text: RETAINED_DATA },
      ],
    },
  };
}
