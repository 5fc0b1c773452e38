import type { User } from '@lichthof/domain/accounts/users';
import type { Services } from '@lichthof/functions/services/services';

/** Deletes an item that `user` owns. Deleting a missing item succeeds. */
export type ContentDeleter = (services: Services, user: User, id: string) => Promise<void>;

/** A field that holds a copy of a member's `Profile`, and the field that holds that member's id. */
export interface EmbeddedProfile {
  collection: string;
  userIdField: string;
  profileField: string;
}
