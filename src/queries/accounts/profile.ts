import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ProfileRequest } from '@lichthof/domain/accounts/users';
import { updateProfile } from '@/api/accounts';
import { useUploader, type FormFile } from '@/queries/media/uploads';
import { useServices } from '@/services/services';

export interface ProfileChange {
  fields: Omit<ProfileRequest, 'avatarKey'>;
  avatar: FormFile | null;
}

export function useUpdateProfile(): UseMutationResult<void, Error, ProfileChange> {
  const { backend } = useServices();
  const uploader = useUploader('avatar');
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn({ fields, avatar }) {
      const files = avatar ? [avatar] : [];
      await uploader.submitFiles(files, ([avatarKey = null]) => updateProfile(backend, { ...fields, avatarKey }));
      uploader.releaseFiles(files);
    },
  });
}
