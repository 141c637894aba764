import { endOfDay } from 'date-fns/endOfDay';
import type { ReactElement } from 'react';

import { clampExamDate, getLatestExamDate } from '../../services/exam/countdown';
import { parseLocalDate, toLocalDate } from '../../utils/localDate';
import { useServices } from '../app/AppServices';
import { useStored } from '../app/useStored';
import { useToday } from '../app/useToday';

/** Open for as long as it is mounted. It stores the confirmed date. */
export function ExamDatePicker({ onClose }: { onClose: () => void }): ReactElement {
  const { database, DateTimePicker } = useServices();
  const today = useToday();
  const { date = today } = useStored('exam');
  const confirmDate = (value: Date): void => {
    onClose();
    database.exam.update({ date: clampExamDate(toLocalDate(value), today) });
  };
  return (
    <DateTimePicker
      title="Exam date"
      mode="date"
      initialValue={parseLocalDate(clampExamDate(date, today))}
      minimumDate={parseLocalDate(today)}
      maximumDate={endOfDay(parseLocalDate(getLatestExamDate(today)))}
      onConfirm={confirmDate}
      onCancel={onClose}
    />
  );
}
