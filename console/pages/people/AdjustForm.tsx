import { TextInput } from '@mantine/core';
import { pointsInRupees } from '../../../contract/points';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import type { Close } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';

export function AdjustForm({
  name,
  email,
  onClose,
}: {
  name: string;
  email: string;
  onClose: Close;
}) {
  const { t, rupees } = useWords();
  const worthOf = (typed: string) =>
    Number(typed)
      ? t('adjust.worth', { worth: rupees(pointsInRupees(Math.abs(Number(typed)))) })
      : '';
  return (
    <FormDialog
      title={name}
      deed={{ action: t('adjust.title'), hint: t('adjust.hint') }}
      initial={{ points: '', reason: '' }}
      fields={[
        {
          name: 'points',
          label: t('history.points'),
          as: ({ value, error, onChange }) => (
            <TextInput
              required
              type="number"
              label={t('history.points')}
              description={worthOf(value)}
              inputWrapperOrder={['label', 'input', 'description', 'error']}
              {...{ value, error }}
              onChange={({ target }) => onChange(target.value)}
            />
          ),
        },
        {
          name: 'reason',
          label: t('field.reason'),
          hint: t('cashback.reasonHint'),
          required: true,
        },
      ]}
      save={({ all, key }) =>
        call(
          'POST /admin/adjustments',
          { body: { email, points: Number(all.points), reason: all.reason } },
          key,
        )
      }
      onClose={onClose}
    />
  );
}
