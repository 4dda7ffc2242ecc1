import { describeCompressorPlate, renderNameplate } from '@coilside/dev/sampleData/renderNameplate';
import type { Page } from '@playwright/test';
import type { StackParamList, TabParamList } from '../../app/src/navigation/routeParams';
import { chooseFile, clickButton } from '../support';
import { expectRenderedPage } from '../support/documents';
import type { SampleIds, Viewer } from './sampleState';

/** One state of a screen, and how to reach it on the sample data. */
export interface ScreenCase {
  /** Distinguishes the cases of one route. */
  variant?: string;
  /** Defaults to `technician`. */
  viewer?: Viewer;
  path: string | ((ids: SampleIds) => string);
  /** Runs after `path` has loaded. */
  interact?: (page: Page) => Promise<unknown>;
  /** Text that is visible only when the screen has its data. */
  readyText: string | RegExp;
}

const CROSS_REF_QUERY = 'model=ZP31K5E-PFV';

const getKitPath = (ids: SampleIds) =>
  `/cross-ref/kit/${ids.compressor}?${CROSS_REF_QUERY}&equipmentId=${ids.model}`;

async function enterSuperheat(page: Page) {
  await page.getByRole('radio', { name: 'Superheat' }).click();
  await page.getByRole('textbox', { name: 'Suction pressure' }).fill('118');
  const temperatureField = page.getByRole('textbox', { name: 'Suction line temp' });
  await temperatureField.fill('52');
  await temperatureField.blur();
}

async function saveReading(page: Page) {
  await enterSuperheat(page);
  for (const label of ['Save reading', 'Done', 'History']) await clickButton(page, label);
}

/** The county outlines are the last part of a map to load. */
function waitForMap(page: Page) {
  return page
    .getByText(/ CO\.$/)
    .filter({ visible: true })
    .first()
    .waitFor();
}

async function choosePlatePhoto(page: Page) {
  await chooseFile(
    page,
    'Choose a photo',
    await renderNameplate(describeCompressorPlate('ZR32K3-PFV', 'R-22', '88')),
  );
}

/** Every route of the app. The accessibility tests and `npm run screenshots` read this table. */
export const SCREEN_CASES: Record<keyof (TabParamList & StackParamList), [ScreenCase, ...ScreenCase[]]> = {
  Home: [
    { path: '/', readyText: '15% off' },
    { variant: 'guest', viewer: 'guest', path: '/', readyText: '15% off' },
  ],
  Parts: [
    { path: '/parts?q=NAC140', readyText: 'NAC14030A' },
    { variant: 'substitutes', path: '/parts?q=55/5 370v', readyText: 'Replaces 370 V' },
    { variant: 'empty', viewer: 'guest', path: '/parts', readyText: 'Capacitor' },
  ],
  Calculator: [{ viewer: 'guest', path: '/calculator', interact: enterSuperheat, readyText: '12.2 °F' }],
  Orders: [
    { path: '/orders', readyText: 'Alvarez' },
    { variant: 'queue', viewer: 'staff', path: '/orders', readyText: '1008' },
  ],
  More: [{ path: '/more', readyText: 'Lakeside Air' }],
  Warranty: [
    { path: '/warranty?serial=AB1234CD', readyText: 'Expired' },
    { variant: 'form', path: '/warranty', readyText: 'Check warranty' },
  ],
  ModelDetail: [{ path: (ids) => `/models/${ids.model}`, readyText: 'ZP31K5E-PFV-830' }],
  PartDetail: [
    { path: (ids) => `/parts/${ids.capacitor}`, readyText: '$14.80' },
    {
      variant: 'comparison',
      path: (ids) => `/parts/${ids.compressor}?${CROSS_REF_QUERY}`,
      readyText: 'Fits with changes',
    },
  ],
  CrossRef: [{ viewer: 'guest', path: '/cross-ref?model=ZP31K5E', readyText: 'R-410A' }],
  CrossRefSpecs: [{ viewer: 'guest', path: '/cross-ref/specs', readyText: 'Refrigerant' }],
  CrossRefResults: [
    { path: `/cross-ref/results?${CROSS_REF_QUERY}`, readyText: 'APG031KAA' },
    { variant: 'question', viewer: 'guest', path: '/cross-ref/results?model=ZP31K5E', readyText: '460' },
    { variant: 'no match', path: '/cross-ref/results?model=CF09K6E-PFV', readyText: 'No match within 10%' },
  ],
  CheckFit: [{ path: `/cross-ref/fit?${CROSS_REF_QUERY}&suctionIn=0.75`, readyText: /now direct/ }],
  ChangeOutKit: [{ path: getKitPath, readyText: '$722.20' }],
  NameplateCamera: [{ path: '/nameplate/camera', readyText: 'Choose a photo' }],
  NameplateReview: [
    {
      viewer: 'guest',
      path: '/nameplate/camera',
      interact: choosePlatePhoto,
      readyText: "Sign in and we'll read it",
    },
  ],
  Question: [{ path: (ids) => `/questions/${ids.answeredQuestion}`, readyText: 'Our check ruled it out' }],
  StaffQuestion: [
    { viewer: 'staff', path: (ids) => `/staff/questions/${ids.waitingQuestion}`, readyText: 'Your answer' },
  ],
  Cart: [
    {
      path: getKitPath,
      interact: (page) => page.getByRole('button', { name: /kit.*order/ }).click(),
      readyText: 'Submit order',
    },
    { variant: 'empty', viewer: 'guest', path: '/cart', readyText: 'Curbside order' },
  ],
  MyOrders: [{ viewer: 'staff', path: '/my-orders', readyText: 'Drafts' }],
  OrderStatus: [{ path: (ids) => `/orders/${ids.readyOrder}`, readyText: 'on my way' }],
  EditOrder: [{ path: (ids) => `/orders/${ids.submittedOrder}/edit`, readyText: 'CAP-455R' }],
  StaffOrder: [{ viewer: 'staff', path: (ids) => `/staff/orders/${ids.readyOrder}`, readyText: 'APG031KAA' }],
  AccountRequests: [{ viewer: 'staff', path: '/staff/accounts', readyText: 'Tyler Boone' }],
  Notifications: [{ path: '/notifications', readyText: 'ready' }],
  Scan: [{ viewer: 'guest', path: '/scan', readyText: /camera|code/i }],
  Documents: [{ viewer: 'guest', path: '/documents?q=NAC14030A', readyText: 'installation guide' }],
  DocumentViewer: [
    {
      viewer: 'guest',
      path: (ids) => `/documents/${ids.wiringDiagram}`,
      interact: expectRenderedPage,
      readyText: 'wiring diagram',
    },
  ],
  Stores: [{ path: '/stores', interact: waitForMap, readyText: 'Open until' }],
  StoreDetail: [{ viewer: 'guest', path: (ids) => `/stores/${ids.store}`, readyText: 'Where to pick up' }],
  Promotions: [{ viewer: 'guest', path: '/promotions', readyText: 'Free filter drier' }],
  PromotionDetail: [{ viewer: 'guest', path: (ids) => `/promotions/${ids.promotion}`, readyText: '15% off' }],
  ReadingHistory: [{ viewer: 'guest', path: '/calculator', interact: saveReading, readyText: '12.2 °F' }],
  Settings: [{ path: '/settings', readyText: 'Sign out' }],
  SignIn: [{ viewer: 'guest', path: '/sign-in', readyText: 'Send code' }],
  NotFound: [{ viewer: 'guest', path: '/no/such/page', readyText: 'Home' }],
};
