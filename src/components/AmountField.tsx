import type { ComponentProps } from 'react';
import { Field } from './Field';

export const AmountField = (props: ComponentProps<typeof Field>) => (
  <Field inputMode="decimal" maxLength={20} {...props} />
);
