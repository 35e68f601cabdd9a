import type { ExportFile } from '@benchpot/domain/contract/exports';
import { getDecimalSeparator } from '@benchpot/domain/i18n/formats';
import { addMonths, seasonOf, type DayRange } from '@benchpot/domain/rules/days';
import type { DecimalMark } from '@benchpot/domain/rules/imports';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Gavel from 'lucide-react-native/icons/gavel';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSaveExport } from '../../api/imports';
import { Field } from '../../components/form/Field';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Callout';
import { FilterChips } from '../../components/ui/FilterChips';
import { HeroPanel } from '../../components/ui/HeroPanel';
import { Icon } from '../../components/ui/Icon';
import { RowGroup } from '../../components/ui/ListRow';
import { MenuRow } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Segmented } from '../../components/ui/Segmented';
import { Text } from '../../components/ui/Text';
import { useDates, useLanguage } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { palette } from '../../theme';

const SEASON_COUNT = 3;
// Indic, Thai, Chinese, Japanese and Korean letters, which the report's fonts lack.
const UNPRINTABLE_LETTER = /[\u0904-\u0e30\u3041-\ud7a3]/;

const SPREADSHEETS = [
  { file: 'charges.csv', key: 'charges', icon: Gavel, colour: 'orange' },
  { file: 'payments.csv', key: 'payments', icon: HandCoins, colour: 'green' },
  { file: 'cash-book.csv', key: 'cashBook', icon: BookOpen, colour: 'yellow' },
] as const;

const NUMBER_FORMATS = [
  { value: '.', label: '1,234.56' },
  { value: ',', label: '1.234,56' },
] as const;

/** Returns "2026/27", or "2026" for a season that is a calendar year. */
function formatSeason({ from, to }: DayRange) {
  const startYear = from.slice(0, 4);
  return to.startsWith(startYear) ? startYear : `${startYear}/${to.slice(2, 4)}`;
}

const toFileName = (parts: readonly string[]) =>
  parts.join('-').replace(/[\s"#%*./:<>?\\|-]+/g, '-');

export default function ExportsScreen() {
  const { t } = useTranslation();
  const team = useTeam();
  const dates = useDates();
  const language = useLanguage();
  const saveExport = useSaveExport();
  const seasons = Array.from({ length: SEASON_COUNT }, (_, index) =>
    seasonOf(addMonths(team.today, -12 * index), team.seasonStart),
  );
  const seasonLabels = [...seasons.map(formatSeason), t('imports.exports.allSeasons')];
  const [seasonIndex, setSeasonIndex] = useState(0);
  const [decimalMark, setDecimalMark] = useState<DecimalMark>(getDecimalSeparator(language));
  const season = seasons[seasonIndex];
  const seasonLabel = seasonLabels[seasonIndex] ?? '';
  const hasUnprintableName = [team, ...team.members].some(({ name }) =>
    UNPRINTABLE_LETTER.test(name),
  );
  const pendingFile = saveExport.isPending ? saveExport.variables.file : undefined;

  function saveFile(file: ExportFile, baseName: string) {
    const extension = file.slice(file.lastIndexOf('.'));
    const name = toFileName([team.name, baseName, seasonLabel]) + extension;
    saveExport.mutate({ file, name, query: { season: season?.from, decimalMark } });
  }

  return (
    <AdminOnly title={t('imports.exports.title')}>
      <Screen title={t('imports.exports.title')}>
        <FilterChips
          label={t('imports.exports.season')}
          options={seasonLabels.map((label, value) => ({ label, value }))}
          value={seasonIndex}
          onChange={setSeasonIndex}
        />
        <HeroPanel
          label={t('imports.exports.report')}
          value={seasonLabel}
          detail={
            season &&
            t('imports.exports.period', {
              from: dates.day(season.from, 'withYear'),
              to: dates.day(season.to, 'withYear'),
            })
          }
        >
          <Text colour="paper">{t('imports.exports.reportMessage')}</Text>
          <Button
            look="pay"
            icon={FileText}
            label={t('imports.exports.getReport')}
            busy={pendingFile === 'season-report.pdf'}
            onPress={() => saveFile('season-report.pdf', t('imports.exports.files.report.name'))}
          />
        </HeroPanel>
        {hasUnprintableName && <Hint>{t('imports.exports.unprintableNames')}</Hint>}
        <Section title={t('imports.exports.spreadsheets')}>
          <RowGroup>
            {SPREADSHEETS.map(({ file, key, ...tile }) => (
              <MenuRow
                key={key}
                {...tile}
                title={t(`imports.exports.files.${key}.title`)}
                detail={t(`imports.exports.files.${key}.detail`)}
                chevron={false}
                badge={
                  pendingFile === file ? (
                    <ActivityIndicator aria-hidden color={palette.ink} />
                  ) : (
                    <Icon icon={Download} />
                  )
                }
                disabled={pendingFile === file}
                onPress={() => saveFile(file, t(`imports.exports.files.${key}.name`))}
              />
            ))}
          </RowGroup>
        </Section>
        <Field
          label={t('imports.exports.numberFormat')}
          hint={t('imports.exports.numberFormatHint')}
        >
          <Segmented
            label={t('imports.exports.numberFormat')}
            options={NUMBER_FORMATS}
            value={decimalMark}
            onChange={setDecimalMark}
          />
        </Field>
      </Screen>
    </AdminOnly>
  );
}
