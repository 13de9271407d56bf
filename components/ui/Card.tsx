import { View, type ViewProps } from 'react-native';

/** `isDark` marks the one card of a screen that holds its key figure. */
export function Card({ isDark, className = '', ...props }: ViewProps & { isDark?: boolean }) {
  return <View className={`rounded-card p-4 ${isDark ? 'bg-ink' : 'bg-surface'} ${className}`} {...props} />;
}

export function Divider() {
  return <View className="h-px bg-border" />;
}
