import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Comment } from '@lichthof/domain/feed/comments';
import type { Post } from '@lichthof/domain/feed/posts';
import { getDocumentRef } from '@lichthof/functions/core/firestore';

export function getPostRef(firestore: Firestore, postId: string): DocumentReference<Post> {
  return getDocumentRef(firestore, 'posts', postId);
}

export function getCommentRef(firestore: Firestore, commentId: string): DocumentReference<Comment> {
  return getDocumentRef(firestore, 'comments', commentId);
}
