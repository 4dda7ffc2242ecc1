import { formatMonthAndDay } from '@coilside/domain';
import type { Activity } from '@coilside/domain/admin';
import { format, parseISO } from 'date-fns';
import { ReceiptText } from 'lucide-react';
import type { ReactElement } from 'react';
import { Bar, CartesianGrid, ComposedChart, LabelList, Line, Tooltip, XAxis, YAxis } from 'recharts';
import { EmptyState } from '../../components/EmptyState';

/** A longer period has axes and a tooltip in place of a label on each day. */
const MAX_LABELLED_DAY_COUNT = 7;

const CHART_PROPS = {
  responsive: true,
  accessibilityLayer: false,
  width: '100%',
  margin: { top: 24, right: 4, bottom: 8 },
} as const;
const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-secondary)', fontSize: 14 },
};
const LABEL_PROPS = { position: 'top', fontSize: 14, fontWeight: 700 } as const;
const TOOLTIP_PROPS = {
  cursor: { stroke: 'var(--color-control)' },
  contentStyle: { background: 'var(--color-surface)', borderColor: 'var(--color-border)', borderRadius: 12 },
  itemStyle: { color: 'var(--color-heading)' },
  separator: ': ',
};

function formatMinutes(minutes: unknown): string {
  return typeof minutes === 'number' ? minutes.toFixed(1) : '';
}

/** The chart's values for a screen reader. */
function ActivityTable({ days }: Pick<Activity, 'days'>): ReactElement {
  return (
    <div className="sr-only">
      <table aria-label="Orders and curb wait by day">
        <thead>
          <tr>
            <th>Day</th>
            <th>Orders</th>
            <th>Median curb wait in minutes</th>
          </tr>
        </thead>
        <tbody>
          {days.map(({ date, orderCount, curbWaitMinutes }) => (
            <tr key={date}>
              <th scope="row">{formatMonthAndDay(date)}</th>
              <td>{orderCount}</td>
              <td>{formatMinutes(curbWaitMinutes)}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function ActivityChart({ days }: Pick<Activity, 'days'>): ReactElement {
  if (days.every(({ orderCount, curbWaitMinutes }) => orderCount === 0 && curbWaitMinutes === null)) {
    return (
      <EmptyState icon={ReceiptText} title="No orders in this period">
        Orders appear here once technicians submit them in the app.
      </EmptyState>
    );
  }
  const isLabelled = days.length <= MAX_LABELLED_DAY_COUNT;
  const scale = (
    <>
      <YAxis
        {...AXIS_PROPS}
        hide={isLabelled}
        width={40}
        tickCount={3}
        allowDecimals={false}
        domain={[0, isLabelled ? 'dataMax' : 'auto']}
      />
      {!isLabelled && <CartesianGrid vertical={false} stroke="var(--color-border)" />}
      {!isLabelled && (
        <Tooltip
          {...TOOLTIP_PROPS}
          labelFormatter={(date) => format(parseISO(String(date)), 'EEE, MMM d')}
          formatter={(value) => (Number.isInteger(value) ? value : formatMinutes(value))}
        />
      )}
    </>
  );
  return (
    <div className="relative px-5 pb-3">
      <div aria-hidden className="**:outline-none">
        <ComposedChart {...CHART_PROPS} data={days} height={88}>
          <XAxis hide dataKey="date" scale="band" />
          {scale}
          <Line
            dataKey="curbWaitMinutes"
            name="Curb wait, minutes"
            stroke="var(--color-accent)"
            strokeWidth={2}
            dot={{ r: isLabelled ? 4 : 1.5, fill: 'var(--color-surface)' }}
            connectNulls
            isAnimationActive={false}
          >
            {isLabelled && (
              <LabelList {...LABEL_PROPS} offset={10} fill="var(--color-link)" formatter={formatMinutes} />
            )}
          </Line>
        </ComposedChart>
        <ComposedChart {...CHART_PROPS} data={days} height={140}>
          <XAxis
            {...AXIS_PROPS}
            dataKey="date"
            minTickGap={isLabelled ? 0 : 24}
            tickFormatter={(date: string) => format(parseISO(date), isLabelled ? 'EEE' : 'MMM d')}
          />
          {scale}
          <Bar
            dataKey="orderCount"
            name="Orders"
            fill="var(--color-selected)"
            radius={[5, 5, 0, 0]}
            maxBarSize={44}
            isAnimationActive={false}
          >
            {isLabelled && <LabelList {...LABEL_PROPS} fill="var(--color-heading)" />}
          </Bar>
        </ComposedChart>
        <p className="right-5 bottom-full flex h-14 items-center gap-2 text-sm text-secondary sm:absolute">
          <span className="size-3 rounded-sm bg-selected" /> Orders
          <span className="ml-2 h-0.5 w-4 bg-accent" /> Median curb wait, minutes
        </p>
      </div>
      <ActivityTable days={days} />
    </div>
  );
}
