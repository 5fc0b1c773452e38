import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseTags, tagsSchema } from '@lichthof/domain/core/tags';
import { POST_BODY_MAX_LENGTH, postFieldsSchema, type PostFields } from '@lichthof/domain/feed/posts';
import { FormFooter } from '@/components/forms/FormFooter';
import { TitleAndBodyFields } from '@/components/forms/TitleAndBodyFields';
import { TokenField } from '@/components/forms/TokenField';
import { useValuesListener } from '@/components/forms/useValuesListener';
import { FormLayout } from '@/components/layout/FormLayout';
import { SectionHeader } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { useUploader, type FormFile } from '@/queries/media/uploads';
import type { PostContent } from '@/stores/postDrafts';
import { PostAttachmentsField } from './PostAttachmentsField';
import { PostTypePicker } from './PostTypePicker';

interface PostFormProps {
  initialContent: PostContent;
  submitLabel: string;
  /** Receives the content as typed, after every change. */
  onChange: (content: PostContent) => void;
  /** Receives valid, normalized content. */
  onSubmit: (content: PostContent) => void;
  isSubmitting?: boolean;
  submitError?: string;
}

export function PostForm({
  initialContent,
  submitLabel,
  onChange,
  onSubmit,
  isSubmitting,
  submitError,
}: PostFormProps): ReactNode {
  const { t } = useTranslation();
  const uploader = useUploader('post');
  const [files, setFiles] = useState(initialContent.files);
  const [fileError, setFileError] = useState<string>();
  const { control, handleSubmit, getValues, subscribe } = useForm<PostFields>({
    resolver: zodResolver(postFieldsSchema),
    defaultValues: initialContent.fields,
  });
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { value: tags, onChange: setTags } = useController({ control, name: 'tags' }).field;

  useValuesListener(subscribe, (fields) => onChange({ fields, files }));

  function changeFiles(nextFiles: FormFile[]): void {
    setFiles(nextFiles);
    setFileError(undefined);
    onChange({ fields: getValues(), files: nextFiles });
  }

  function submitFields(fields: PostFields): void {
    if (uploader.hasRefusedFile(files)) setFileError(t('media.removeRefusedFiles'));
    else onSubmit({ fields, files });
  }

  const footer = (
    <FormFooter
      label={submitLabel}
      error={fileError ?? submitError}
      isBusy={isSubmitting}
      onSubmit={() => handleSubmit(submitFields)()}
    />
  );

  return (
    <FormLayout footer={footer}>
      <PostTypePicker value={type} onChange={setType} />
      <TitleAndBodyFields
        control={control}
        title={{ name: 'title', label: t('feed.form.title'), placeholder: t('feed.form.titlePlaceholder') }}
        body={{
          name: 'body',
          label: t('feed.form.body'),
          placeholder: t('feed.form.bodyPlaceholder'),
          characterLimit: POST_BODY_MAX_LENGTH,
        }}
      />
      <PostAttachmentsField files={files} onChange={changeFiles} />
      <Column gap={8}>
        <SectionHeader title={t('feed.form.tags')} />
        <TokenField
          label={t('feed.form.addTag')}
          prefix="#"
          values={tags}
          onChange={setTags}
          parseTokens={parseTags}
          schema={tagsSchema}
        />
      </Column>
    </FormLayout>
  );
}
