import type { ComponentType, ReactNode } from 'react';
import type { ContextRef } from '@lichthof/domain/chat/conversations';
import { ListingContextCard } from '@/components/market/ListingContextCard';
import { ListingThumbnail } from '@/components/market/ListingThumbnail';
import { ProjectContextCard } from '@/components/projects/ProjectContextCard';

interface ThumbnailProps {
  size: number;
  /** Overlays the corner of the photo. */
  badge: ReactNode;
  /** Shown while the item has no photo. */
  fallback: ReactNode;
}

interface ContextViews {
  /** A live card that opens the item, or says that it is gone. */
  Card: ComponentType<{ id: string }>;
  /** The picture of a chat list row. */
  Thumbnail?: ComponentType<ThumbnailProps & { id: string }>;
}

/** Each feature that a chat can link to registers its views here. */
const CONTEXT_VIEWS: Record<ContextRef['type'], ContextViews> = {
  listing: { Card: ListingContextCard, Thumbnail: ListingThumbnail },
  project: { Card: ProjectContextCard },
};

export function ContextCard({ contextRef }: { contextRef: ContextRef }): ReactNode {
  const { Card } = CONTEXT_VIEWS[contextRef.type];
  return <Card id={contextRef.id} />;
}

export function ContextThumbnail({
  contextRef,
  ...props
}: ThumbnailProps & { contextRef: ContextRef | null }): ReactNode {
  const Thumbnail = contextRef && CONTEXT_VIEWS[contextRef.type].Thumbnail;
  return Thumbnail ? <Thumbnail id={contextRef.id} {...props} /> : props.fallback;
}
