import { type ReactElement, useState } from 'react';
import { Button, ConfirmDialog, NumberField } from '../../../components';
import type { PdfController } from '../pdf/pdfViewProps';

function PageDialog({
  controller,
  onClose,
}: {
  controller: PdfController;
  onClose: () => void;
}): ReactElement {
  const { pageCount, showPage } = controller;
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const pageNumber = Number(text);
  const isValid = Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount;

  function submitPage(): void {
    setHasSubmitted(true);
    if (!isValid) return;
    showPage(pageNumber);
    onClose();
  }

  return (
    <ConfirmDialog visible title="Go to page" confirmLabel="Go" onConfirm={submitPage} onCancel={onClose}>
      <NumberField
        integer
        autoFocus
        label="Page"
        unit={`of ${pageCount}`}
        value={text}
        error={hasSubmitted && !isValid ? `Enter a page from 1 to ${pageCount}.` : undefined}
        onChangeText={setText}
        onSubmitEditing={submitPage}
      />
    </ConfirmDialog>
  );
}

/** Shows the current page and the page count, and asks for a page to go to. */
export function PageButton({
  controller,
  pageNumber,
}: {
  controller: PdfController;
  pageNumber: number;
}): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = `${pageNumber} of ${controller.pageCount}`;
  return (
    <>
      <Button
        flex
        variant="tonal"
        prefix={controller.pageCount < 10 ? 'Page' : undefined}
        label={label}
        aria-label={`Page ${label}. Go to page`}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <PageDialog controller={controller} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
