import { Button, FileButton, type ButtonProps } from '@mantine/core';
import { useRef } from 'react';

export const PICTURE_TYPES = 'image/png,image/jpeg,image/webp';
export const TABLE_TYPES = '.csv,.tsv,.txt,.xlsx';

interface Props extends Pick<ButtonProps, 'loading' | 'disabled'> {
  label: string;
  accept: string;
  name?: string;
  multiple?: boolean;
  onChoose: (first: File, ...others: File[]) => void;
}

/** It forgets each choice, or the browser would ignore the same file when it is chosen again. */
export function FileChooser({ label, accept, name, multiple, onChoose, ...state }: Props) {
  const forget = useRef<() => void>(null);
  function choose(chosen: File | File[] | null) {
    const [first, ...others] = [chosen].flat().filter(file => file !== null);
    if (first) onChoose(first, ...others);
    forget.current?.();
  }
  return (
    <FileButton {...{ accept, name, multiple }} onChange={choose} resetRef={forget}>
      {props => (
        <Button {...props} {...state} variant="default">
          {label}
        </Button>
      )}
    </FileButton>
  );
}
