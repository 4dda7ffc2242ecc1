import { type Synonym, synonymSchema } from '@coilside/domain';
import { orderBy } from 'es-toolkit';
import { Plus, Search } from 'lucide-react';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { Button, ShowMoreButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { SearchInput } from '../../components/SearchInput';
import { createActionColumn, Table } from '../../components/Table';
import { api } from '../../lib/api';
import { useApiList } from '../../lib/queries';
import { useUrlParam } from '../../lib/useUrlParam';
import { SynonymDialog } from './SynonymDialog';

const COLLAPSED_ROW_COUNT = 25;

/** Returns the newest first, so that a manager's own come before the built-in ones. */
function filterSynonyms(synonyms: Synonym[], q: string): Synonym[] {
  const matches = synonyms.filter(({ phrase, alternatives }) =>
    [phrase, ...alternatives].join().toLowerCase().includes(q.toLowerCase()),
  );
  return orderBy(matches, [({ id }) => Number(id)], ['desc']);
}

export function SynonymsSection(): ReactElement {
  const synonyms = useApiList('/admin/synonyms', synonymSchema);
  const [q] = useUrlParam('q');
  const [missedPhrase, setMissedPhrase] = useUrlParam('phrase');
  const [editedSynonym, setEditedSynonym] = useState<ComponentProps<typeof SynonymDialog>['synonym']>();
  const [removedSynonym, setRemovedSynonym] = useState<Synonym>();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = filterSynonyms(synonyms.data ?? [], q);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card
      isFlush
      title="Synonyms"
      actions={
        <>
          <SearchInput label="Find a word" />
          <Button variant="primary" icon={Plus} onClick={() => setEditedSynonym({ phrase: '' })}>
            Add a synonym
          </Button>
        </>
      }
    >
      <QueryState query={synonyms}>
        {() =>
          rows.length === 0 ? (
            <EmptyState icon={Search} title={q ? 'No synonym has this word' : 'No synonyms yet'}>
              Add one where technicians use another word than your catalog does.
            </EmptyState>
          ) : (
            <Table<Synonym>
              label="Synonyms"
              rows={visibleRows}
              getRowKey={({ id }) => id}
              columns={[
                {
                  header: 'A search for',
                  className: 'min-w-36 wrap-anywhere',
                  renderCell: ({ phrase }) => phrase,
                },
                {
                  header: 'Also finds',
                  className: 'wrap-anywhere',
                  renderCell: ({ alternatives }) => alternatives.join(', '),
                },
                {
                  header: 'Direction',
                  className: 'whitespace-nowrap',
                  renderCell: ({ isTwoWay }) => (isTwoWay ? 'Both ways' : 'One way'),
                },
                createActionColumn((synonym) => (
                  <>
                    <Button
                      variant="link"
                      aria-label={`Edit ${synonym.phrase}`}
                      onClick={() => setEditedSynonym(synonym)}
                    >
                      Edit
                    </Button>
                    <Button
                      variant="link"
                      aria-label={`Remove ${synonym.phrase}`}
                      onClick={() => setRemovedSynonym(synonym)}
                    >
                      Remove
                    </Button>
                  </>
                )),
              ]}
            />
          )
        }
      </QueryState>
      {visibleRows.length < rows.length && (
        <ShowMoreButton onClick={() => setIsExpanded(true)}>Show all {rows.length}</ShowMoreButton>
      )}
      {missedPhrase && (
        <SynonymDialog synonym={{ phrase: missedPhrase }} onClose={() => setMissedPhrase('')} />
      )}
      {editedSynonym && <SynonymDialog synonym={editedSynonym} onClose={() => setEditedSynonym(undefined)} />}
      {removedSynonym && (
        <ConfirmDialog
          title={`Remove “${removedSynonym.phrase}”?`}
          confirmLabel="Remove synonym"
          successMessage={`Removed the synonym “${removedSynonym.phrase}”`}
          onConfirm={() => api.delete(`/admin/synonyms/${removedSynonym.id}`)}
          onClose={() => setRemovedSynonym(undefined)}
        >
          <p>Search will no longer link it to {removedSynonym.alternatives.join(', ')}.</p>
        </ConfirmDialog>
      )}
    </Card>
  );
}
