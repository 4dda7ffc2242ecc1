import { Upload } from 'lucide-react';
import { type ReactElement, useRef } from 'react';
import { Button, type ButtonProps } from './Button';

interface FileButtonProps extends Omit<ButtonProps, 'onSelect' | 'onClick'> {
  accept: string;
  multiple?: boolean;
  /** Asks for a folder, and selects every file below it. */
  isDirectory?: boolean;
  onSelect(...files: [File, ...File[]]): void;
}

export function FileButton({
  accept,
  multiple,
  isDirectory,
  onSelect,
  ...props
}: FileButtonProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button icon={Upload} {...props} onClick={() => inputRef.current?.click()} />
      <input
        ref={inputRef}
        hidden
        type="file"
        accept={accept}
        multiple={multiple}
        {...(isDirectory && { webkitdirectory: '' })}
        onChange={({ target }) => {
          const [file, ...otherFiles] = Array.from(target.files ?? []);
          if (file) onSelect(file, ...otherFiles);
          // Otherwise choosing the same file again fires no change event.
          target.value = '';
        }}
      />
    </>
  );
}
