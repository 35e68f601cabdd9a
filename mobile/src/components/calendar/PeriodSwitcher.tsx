import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, type Action } from '../ui/Button';
import { Inline } from '../ui/Stack';

interface Props {
  previous: Action;
  next: Action & { disabled?: boolean };
  children: ReactNode;
}

/** The name of a month or a season between a previous and a next button. */
export function PeriodSwitcher({ previous, next, children }: Props) {
  return (
    <Inline gap={4} style={styles.row}>
      <IconButton {...previous} icon={ChevronLeft} boxed />
      <Inline justify="center" grow>
        {children}
      </Inline>
      <IconButton {...next} icon={ChevronRight} boxed />
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { margin: -4 } });
