import { ANSWERS, type Answer } from '@benchpot/domain/rules/attendance';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useSaveAnswer } from '../../api/attendance';
import { Segmented } from '../ui/Segmented';
import { ANSWER_COLOURS } from './appearance';

const ANSWER_ICONS = { yes: Check, no: X, maybe: CircleQuestionMark };

interface Props {
  label: string;
  eventId: string;
  answer: Answer | null;
  /** Defaults to the signed-in member. */
  memberId?: string;
  disabled?: boolean;
}

/** Yes, No and Maybe. One tap saves the answer. */
export function AnswerBar({ label, eventId, answer, memberId, disabled }: Props) {
  const { t } = useTranslation();
  const saveAnswer = useSaveAnswer();
  return (
    <Segmented
      label={label}
      disabled={disabled}
      value={answer}
      options={ANSWERS.map(value => ({
        value,
        label: t(`calendar.answers.${value}`),
        icon: ANSWER_ICONS[value],
        colour: ANSWER_COLOURS[value],
      }))}
      onChange={selectedAnswer => {
        if (selectedAnswer !== answer)
          saveAnswer.send({ eventId, memberId, answer: selectedAnswer });
      }}
    />
  );
}
