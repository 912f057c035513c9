import type { ComponentProps } from 'react';
import { spoken } from '../utils/format';
import { BrandMark } from './BrandMark';
import { Row, RowText } from './Row';

interface Props extends Pick<ComponentProps<typeof Row>, 'onPress' | 'cue' | 'disabled'> {
  /** An email tells namesakes apart. */
  person: { name: string; email?: string };
  /** What a tap does, where the list does not say. */
  deed?: string;
}

export function PersonRow({ person: { name, email }, deed, ...rest }: Props) {
  return (
    <Row
      label={spoken(name, email, deed)}
      leading={<BrandMark brand={{ name }} person />}
      cue={null}
      {...rest}
    >
      <RowText title={name} detail={email} />
      {deed && <RowText title={deed} color="tint" />}
    </Row>
  );
}
