import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';
import type { Teammate } from '../../stores/team';
import { SelectField } from '../form/SelectField';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/Icon';
import type { ReceiptFormState } from './formValues';

export function PayerField({ form, members }: { form: ReceiptFormState; members: Teammate[] }) {
  const { t } = useTranslation();
  const kittyOption = {
    value: null,
    label: t('costs.form.kitty'),
    detail: t('costs.form.kittyDetail'),
    leading: <IconTile icon={PiggyBank} colour="yellow" />,
  };
  const memberOptions = members.map(member => ({
    value: member.id,
    label: member.label,
    leading: <Avatar of={member} />,
  }));
  return (
    <SelectField
      form={form}
      name="paidBy"
      label={t('costs.form.paidBy')}
      options={[kittyOption, ...memberOptions]}
    />
  );
}
