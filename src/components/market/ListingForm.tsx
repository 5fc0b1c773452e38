import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDeadlineMs } from '@lichthof/domain/core/deadline';
import { isValidAuctionEnd } from '@lichthof/domain/market/auctions';
import { listingFieldsSchema, type ListingFields } from '@lichthof/domain/market/listingForm';
import { FormFooter } from '@/components/forms/FormFooter';
import { useValuesListener } from '@/components/forms/useValuesListener';
import { FormLayout } from '@/components/layout/FormLayout';
import { Button } from '@/components/ui/Button';
import { useServerClock } from '@/queries/core/serverClock';
import { useUploader, type FormFile } from '@/queries/media/uploads';
import { playHaptic } from '@/services/haptics';
import type { ListingContent } from '@/stores/listingDrafts';
import { ListingItemFields } from './ListingItemFields';
import { ListingPhotosField } from './ListingPhotosField';
import { ListingTermsFields } from './ListingTermsFields';

// zodResolver infers the input of one mode, whereas the form holds the input of all three.
const resolver = zodResolver(listingFieldsSchema, undefined, { raw: true }) as unknown as Resolver<ListingFields>;

interface ListingFormProps {
  initialContent: ListingContent;
  /** The end of the running auction that is being edited. It stays valid however near it is. */
  currentEndsAtMs?: number;
  /** Defaults to the label for publishing in the chosen mode. */
  submitLabel?: string;
  onChange: (content: ListingContent) => void;
  /** Receives valid content, as typed. */
  onSubmit: (content: ListingContent) => void;
  /** Adds a second submit button. */
  onSubmitAndContinue?: (content: ListingContent) => void;
  isSubmitting?: boolean;
  submitError?: string;
}

export function ListingForm(props: ListingFormProps): ReactNode {
  const {
    initialContent,
    currentEndsAtMs,
    submitLabel,
    onChange,
    onSubmit,
    onSubmitAndContinue,
    isSubmitting,
    submitError,
  } = props;
  const { t } = useTranslation();
  const uploader = useUploader('listing');
  const getNowMs = useServerClock();
  const [photos, setPhotos] = useState(initialContent.files);
  const { control, handleSubmit, getValues, setError, subscribe, formState } = useForm({
    resolver,
    defaultValues: initialContent.fields,
  });
  const mode = useWatch({ control, name: 'mode' });

  useValuesListener(subscribe, (fields) => onChange({ fields, files: photos }));

  function changePhotos(files: FormFile[]): void {
    setPhotos(files);
    onChange({ fields: getValues(), files });
  }

  function getPhotoError(): string | undefined {
    if (photos.length === 0) return t('listingForm.validation.photoRequired');
    return uploader.hasRefusedFile(photos) ? t('media.removeRefusedFiles') : undefined;
  }

  function hasValidEnd({ deadline }: ListingFields): boolean {
    const nowMs = getNowMs();
    const endsAtMs = getDeadlineMs(deadline, nowMs);
    return mode !== 'auction' || endsAtMs === currentEndsAtMs || isValidAuctionEnd(endsAtMs, nowMs);
  }

  function submitForm(sendContent: (content: ListingContent) => void): void {
    function submitFields(fields: ListingFields): void {
      const isEndValid = hasValidEnd(fields);
      if (!isEndValid) setError('deadline', { message: 'auctionEndOutOfRange' });
      if (isEndValid && getPhotoError() === undefined) sendContent({ fields, files: photos });
      else playHaptic('error');
    }
    void handleSubmit(submitFields, () => playHaptic('error'))();
  }

  const photoError = formState.isSubmitted ? getPhotoError() : undefined;
  const hasErrors = photoError !== undefined || Object.keys(formState.errors).length > 0;
  const footer = (
    <FormFooter
      label={submitLabel ?? t(mode === 'auction' ? 'listingForm.startAuction' : 'listingForm.publish')}
      error={hasErrors ? t('listingForm.checkInput') : submitError}
      isBusy={isSubmitting}
      onSubmit={() => submitForm(onSubmit)}
    />
  );

  return (
    <FormLayout footer={footer}>
      <ListingPhotosField photos={photos} onChange={changePhotos} error={photoError} />
      <ListingItemFields control={control} />
      <ListingTermsFields control={control} />
      {onSubmitAndContinue && (
        <Button label={t('listingForm.addAnother')} tone="tonal" onPress={() => submitForm(onSubmitAndContinue)} />
      )}
    </FormLayout>
  );
}
