import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export interface MenuAction {
  label: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Applies to an action without an icon, which is shown as a radio row. */
  isSelected?: boolean;
  onPress: () => void;
}

export interface ActionMenu {
  title: string;
  actions: MenuAction[];
}

interface OverlaysState {
  confirmation: Confirmation | null;
  menu: ActionMenu | null;
}

/** One host renders these overlays, so a recycled list row can open them without holding state. */
export const useOverlaysStore = create<OverlaysState>(() => ({ confirmation: null, menu: null }));

export function showConfirmation(confirmation: Confirmation): void {
  useOverlaysStore.setState({ confirmation });
}

export function showActionMenu(menu: ActionMenu): void {
  useOverlaysStore.setState({ menu });
}

interface ChoiceMenu<Value> {
  title: string;
  values: readonly Value[];
  selectedValue?: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function showChoiceMenu<const Value>({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChoiceMenu<Value>): void {
  const actions = values.map((value) => ({
    label: getLabel(value),
    isSelected: value === selectedValue,
    onPress: () => onSelect(value),
  }));
  showActionMenu({ title, actions });
}

export function hideOverlays(): void {
  useOverlaysStore.setState({ confirmation: null, menu: null });
}
