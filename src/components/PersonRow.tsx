import type { ComponentProps } from 'react';
import { spoken } from '../utils/format';
import { BrandMark } from './BrandMark';
import { Row, RowText } from './Row';
import { useLargeText } from './Text';

interface Props extends Pick<ComponentProps<typeof Row>, 'onPress' | 'cue' | 'disabled'> {
  /** An email tells namesakes apart. */
  person: { name: string; email?: string };
  /** What a tap does, where the list does not say. */
  deed?: string;
}

export function PersonRow({ person: { name, email }, deed, ...rest }: Props) {
  const isLarge = useLargeText();
  return (
    <Row
      label={spoken(name, email, deed)}
      leading={!isLarge && <BrandMark brand={{ name }} person />}
      cue={null}
      {...rest}
    >
      <RowText title={name} detail={email} />
      {deed && <RowText title={deed} color="tint" />}
    </Row>
  );
}
