import type { MatchDecision, MatchGrade } from '@coilside/domain';
import { formatCapacityDifference, MATCH_BASIS_LABELS, MATCH_GRADE_LABELS } from '@coilside/domain/lookup';
import type { MatchReview, ReviewedMatch } from '@coilside/domain/admin';
import {
  ArrowLeftRight,
  Ban,
  Check,
  CircleCheck,
  type LucideIcon,
  Plus,
  TriangleAlert,
  Wrench,
} from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button, ButtonLink, ShowMoreButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { CellNote, createActionColumn, Table, type TableColumn } from '../../components/Table';
import type { Tone } from '../../components/tones';
import { formatNumber } from '../../lib/format';
import { useAction } from '../../lib/useAction';
import { AddMatchDialog, BlockForm, saveDecision } from './decisionForms';
import { DecisionStatus } from './DecisionStatus';

interface MatchRow {
  partNo: string;
  /** Absent for a decided pair that the lookup does not offer, such as a blocked one. */
  match?: ReviewedMatch;
  matchDecision?: MatchDecision;
}

const COLLAPSED_MATCH_COUNT = 20;

const GRADE_STYLES: Record<MatchGrade, { tone: Tone; icon: LucideIcon }> = {
  direct: { tone: 'success', icon: CircleCheck },
  with_changes: { tone: 'info', icon: Wrench },
  unverified: { tone: 'warning', icon: TriangleAlert },
};

function describeMatch({ description, capacityDifferencePercent }: ReviewedMatch): string {
  if (capacityDifferencePercent === null) return description;
  const isSameSize = Math.round(capacityDifferencePercent) === 0;
  return `${description} · ${isSameSize ? 'same size' : formatCapacityDifference(capacityDifferencePercent)}`;
}

function GradeBadge({ match }: Pick<MatchRow, 'match'>): ReactElement {
  if (!match) return <Badge>Not offered</Badge>;
  return <Badge {...GRADE_STYLES[match.compatibility]}>{MATCH_GRADE_LABELS[match.compatibility]}</Badge>;
}

const COLUMNS: TableColumn<MatchRow>[] = [
  {
    header: 'Replacement',
    className: 'w-1/4 min-w-48 wrap-anywhere',
    renderCell: ({ partNo, match }) => (
      <>
        {partNo}
        {match && <CellNote>{describeMatch(match)}</CellNote>}
      </>
    ),
  },
  {
    header: 'Grade and changes',
    renderCell: ({ match, matchDecision }) => (
      <div className="space-y-1 py-1.5 wrap-anywhere">
        <div className="flex flex-wrap items-center gap-x-2 gap-y-1">
          <GradeBadge match={match} />
          {match && <CellNote>{MATCH_BASIS_LABELS[match.matchBasis].short}</CellNote>}
        </div>
        {match && <p className="text-sm">{match.changeSummary}</p>}
        {matchDecision?.reason && <CellNote>“{matchDecision.reason}”</CellNote>}
      </div>
    ),
  },
  {
    header: 'Stock',
    align: 'right',
    className: 'font-bold',
    renderCell: ({ match }) => match && formatNumber(match.availableCount),
  },
];

function listRows({ matches, decisions }: MatchReview): MatchRow[] {
  const offeredRows = matches.map((match) => ({
    partNo: match.partNo,
    match,
    matchDecision: decisions.find(({ productId }) => productId === match.productId),
  }));
  const otherDecisions = decisions.filter(
    ({ productId }) => !matches.some((match) => match.productId === productId),
  );
  return [
    ...offeredRows,
    ...otherDecisions.map((matchDecision) => ({ partNo: matchDecision.partNo, matchDecision })),
  ];
}

function ApproveButton({ sourceModel, partNo }: Pick<MatchDecision, 'sourceModel' | 'partNo'>): ReactElement {
  const approval = useAction(
    () => saveDecision({ sourceModel, partNo, decision: 'approved', reason: '', version: 0 }),
    { successMessage: `Approved ${partNo} for ${sourceModel}` },
  );
  return (
    <Button
      icon={Check}
      className="text-success!"
      aria-label={`Approve ${partNo}`}
      isPending={approval.isPending}
      onClick={() => approval.run()}
    >
      Approve
    </Button>
  );
}

export function MatchesCard({ review }: { review: MatchReview }): ReactElement {
  const { sourceModel, matches, status, questions, noMatchReason } = review;
  const isResolved = status === 'resolved' && questions.length === 0;
  const [blockedPartNo, setBlockedPartNo] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = listRows(review);
  const visibleRows = rows.filter(
    ({ matchDecision }, index) => isExpanded || matchDecision || index < COLLAPSED_MATCH_COUNT,
  );
  const actionColumn = createActionColumn<MatchRow>(({ partNo, matchDecision }) =>
    matchDecision ? (
      <DecisionStatus matchDecision={matchDecision} />
    ) : (
      <div className="flex gap-2 md:max-xl:flex-col">
        <ApproveButton sourceModel={sourceModel} partNo={partNo} />
        <Button
          icon={Ban}
          className="text-danger!"
          aria-label={`Block ${partNo}`}
          aria-expanded={partNo === blockedPartNo}
          onClick={() => setBlockedPartNo(partNo)}
        >
          Block
        </Button>
      </div>
    ),
  );
  return (
    <Card
      isFlush
      title={
        isResolved
          ? `${formatNumber(matches.length)} ${matches.length === 1 ? 'match' : 'matches'}`
          : 'Matches'
      }
      description="Approved ones show as listed, blocked ones as ruled out."
      actions={
        <Button variant="link" icon={Plus} onClick={() => setIsAdding(true)}>
          Add match
        </Button>
      }
    >
      {rows.length > 0 && (
        <Table<MatchRow>
          label="Matches"
          rows={visibleRows}
          getRowKey={({ partNo }) => partNo}
          columns={[...COLUMNS, actionColumn]}
          renderDetail={({ partNo, matchDecision }) =>
            partNo === blockedPartNo && (
              <BlockForm
                pair={{ sourceModel, partNo, version: matchDecision?.version ?? 0 }}
                onClose={() => setBlockedPartNo(undefined)}
              />
            )
          }
        />
      )}
      {rows.length === 0 && (
        <EmptyState
          icon={ArrowLeftRight}
          title="No matches to show"
          action={
            isResolved && <ButtonLink to="/imports/new?kind=compressors">Import compressors</ButtonLink>
          }
        >
          {isResolved
            ? noMatchReason
            : 'The model number alone gives none. If you know what replaces it, add the match.'}
        </EmptyState>
      )}
      {visibleRows.length < rows.length && (
        <ShowMoreButton onClick={() => setIsExpanded(true)}>Show all matches</ShowMoreButton>
      )}
      {isAdding && <AddMatchDialog review={review} onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
