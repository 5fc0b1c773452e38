import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Gavel from 'lucide-react-native/icons/gavel';
import Laptop from 'lucide-react-native/icons/laptop';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Shapes from 'lucide-react-native/icons/shapes';
import TagIcon from 'lucide-react-native/icons/tag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Trophy from 'lucide-react-native/icons/trophy';
import type { BidderStatus } from '@lichthof/domain/market/auctions';
import type { ListingCategory, ListingMode } from '@lichthof/domain/market/listings';
import type { ToneName } from '@/theme/theme';

/** Keeps the highest price on one line of a detail card. */
export const PRICE_MAX_FONT_SCALE = 1.3;

interface Appearance {
  icon: LucideIcon;
  tone: ToneName;
}

export const CATEGORY_APPEARANCES: Record<ListingCategory, Appearance> = {
  books: { icon: BookOpen, tone: 'amber' },
  tech: { icon: Laptop, tone: 'blue' },
  materials: { icon: PencilRuler, tone: 'violet' },
  furniture: { icon: Armchair, tone: 'coral' },
  other: { icon: Shapes, tone: 'teal' },
};

export const MODE_APPEARANCES: Record<ListingMode, Appearance> = {
  fixed: { icon: TagIcon, tone: 'tonal' },
  auction: { icon: Gavel, tone: 'caution' },
  swap: { icon: ArrowLeftRight, tone: 'tonal' },
};

export const BIDDER_STATUS_APPEARANCES: Record<BidderStatus, Appearance> = {
  leading: { icon: CircleCheck, tone: 'tonal' },
  outbid: { icon: TrendingDown, tone: 'danger' },
  won: { icon: Trophy, tone: 'tonal' },
  lost: { icon: CircleMinus, tone: 'neutral' },
};
