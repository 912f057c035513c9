import { Avatar, Group } from '@mantine/core';
import { initials } from '../../contract/format';

interface Props {
  name: string;
  logoUrl: string | null;
  size?: number;
}

export const Mark = ({ name, logoUrl, size = 32 }: Props) => (
  <Avatar
    aria-hidden
    src={logoUrl}
    alt=""
    size={size}
    radius="md"
    variant="filled"
    color="gray.7"
    styles={{ image: { objectFit: 'contain', background: 'white' } }}
  >
    {initials(name)}
  </Avatar>
);

export const Marked = (props: Props) => (
  <Group gap="xs" wrap="nowrap">
    <Mark {...props} />
    {props.name}
  </Group>
);
