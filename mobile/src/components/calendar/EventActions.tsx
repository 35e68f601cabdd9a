import type { EventDetail } from '@benchpot/domain/contract/events';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../navigation/hooks';
import { IconButton } from '../ui/Button';
import { RowGroup } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { CancelEventSheet, DeleteEventSheet, RestoreEventSheet } from './EventStatusSheets';

const STATUS_TILES = {
  cancel: { icon: CalendarX, colour: 'yellow' },
  restore: { icon: CalendarCheck, colour: 'green' },
  delete: { icon: Trash, colour: 'red' },
} as const;

/** An admin's buttons in the title bar of an event. */
export function EventActions({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [openSheet, setOpenSheet] = useState<'menu' | keyof typeof STATUS_TILES>();
  const closeSheet = () => setOpenSheet(undefined);
  const params = { eventId: event.id };
  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('calendar.form.editTitle')}
        onPress={() => navigator.navigate('EditEvent', params)}
      />
      <IconButton
        icon={Ellipsis}
        label={t('calendar.event.menu')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title={t('calendar.event.menu')} onClose={closeSheet}>
          <RowGroup>
            <MenuRow
              title={t('calendar.form.duplicateTitle')}
              detail={t('calendar.event.duplicateDetail')}
              icon={Copy}
              onPress={() => {
                closeSheet();
                navigator.navigate('DuplicateEvent', params);
              }}
            />
            {([event.isCancelled ? 'restore' : 'cancel', 'delete'] as const).map(action => (
              <MenuRow
                key={action}
                title={t(`calendar.${action}.title`)}
                detail={t(`calendar.${action}.detail`)}
                {...STATUS_TILES[action]}
                onPress={() => setOpenSheet(action)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {openSheet === 'cancel' && <CancelEventSheet event={event} onClose={closeSheet} />}
      {openSheet === 'restore' && <RestoreEventSheet event={event} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteEventSheet event={event} onClose={closeSheet} />}
    </>
  );
}
