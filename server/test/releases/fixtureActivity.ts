// What the release fixture stores beyond the documentation's example files, and the requests that read it back.
import { randomUUID } from 'node:crypto';

const COMPRESSOR_HEADER =
  'brand,model,voltage,phase,refrigerant,application,capacity_btuh,evaporating_temp_f';

/** They add products 3 and 4, then compressors 5 and 6. */
export const CSV_BY_KIND = {
  products: `part_no,kind,description,list_price
    CAP-455V,part,Run capacitor 45/5 µF 440 V oval,19.00
    NAC14030A,model,Air conditioner 2.5 ton,1900`,
  compressors: `part_no,${COMPRESSOR_HEADER}
    ZP31K5E-PFV-830,Copeland,ZP31K5E-PFV,208-230,1,R-410A,ac,31000,45
    ZP31K6E-PFV-830,Copeland,ZP31K6E-PFV,208-230,1,R-410A,ac,31200,45`,
  ratings: `${COMPRESSOR_HEADER}\nCopeland,ZP32K3E-PFV,208-230,1,R-410A,ac,32000,45`,
  inventory: 'part_no,store_code,on_hand,bin\nCAP-455R,GAR,31,A-4\nCON-130,GAR,18,\nCAP-455V,GAR,6,A-5',
  aliases: 'part_no,alias,type\nCAP-455R,NP-4553,oem',
  components: 'model_no,part_no,position,qty_per_unit\nNAC14030A,ZP31K5E-PFV-830,1,1',
  crossrefs: 'source_model,part_no\nZP31K5E-PFV,ZP31K6E-PFV-830',
  prices: 'account_no,part_no,price\n204817,CAP-455V,12.00',
  closures: 'date,store_code,name\n2099-12-25,GAR,Christmas',
  managers: 'email\nmanager@example.com',
};

export const READ_PATHS_BY_EMAIL = {
  'marcus@example.com': [
    '/me',
    '/distributor',
    '/stores',
    '/orders',
    '/orders/1001',
    '/orders/1002',
    '/orders/1004',
    '/notifications',
    '/questions/1',
    '/products/1',
    '/products/3',
    '/products/4',
    '/products/5',
    '/promotions',
    '/search?q=capacitor',
    '/search?q=puck',
  ],
  'dana@example.com': [
    '/me',
    '/staff/account-requests',
    '/staff/account-members',
    '/staff/orders',
    '/staff/orders/search?q=alvarez',
    '/staff/shortages',
  ],
  'tyler@example.com': ['/me'],
  'manager@example.com': ['/admin/audit-entries', '/admin/match-decisions', '/admin/missed-searches'],
};

async function createContent(manager) {
  const { version } = await manager.get('/admin/settings');
  const links = { logoFileName: null, supportUrl: 'https://example.com/support', privacyUrl: null };
  await manager.put('/admin/settings', { name: 'Lone Star Supply', ...links, version });
  await manager.post('/admin/synonyms', { phrase: 'puck', alternatives: ['contactor'], isTwoWay: false });
  await manager.put('/admin/match-decisions', {
    sourceModel: 'ZP32K3E-PFV',
    partNo: 'ZP31K5E-PFV-830',
    decision: 'blocked',
    reason: 'The feet differ',
  });
  const { fileName } = await manager.post('/admin/files?type=document', Buffer.from('%PDF-1.4\n%%EOF\n'));
  const document = { title: 'Wiring diagram', type: 'wiring', fileName, productIds: ['4'] };
  await manager.post('/admin/documents', { ...document, withdrawn: false, creationKey: '00000001' });
  await manager.post('/admin/promotions', {
    title: 'Capacitor sale',
    body: 'Stock the van.',
    imageFileName: null,
    storeIds: [],
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
    discountPercent: 10,
    productIds: ['1'],
    sendsNotification: false,
    withdrawn: false,
    creationKey: '00000001',
  });
}

/** Order 1001 is picked up, 1002 is short with a proposed substitute, 1003 is a draft and 1004 a backorder. */
async function createOrders(technician, staff) {
  const postOrder = (fields) =>
    technician.post(
      '/orders',
      { storeId: '1', poName: 'Alvarez', ...fields },
      { 'Idempotency-Key': randomUUID() },
    );
  for (const [productId, submit] of [
    ['1', true],
    ['3', true],
    ['1', false],
  ]) {
    await postOrder({ lines: [{ productId, qty: 2 }], submit });
  }
  const line = { productId: '6', qty: 1, lookup: { model: 'ZP31K5E-PFV' }, warrantySerial: 'AB1234CD' };
  await postOrder({ lines: [line], submit: true, allowBackorder: true });
  await technician.post('/orders/1001/arrival', {
    status: 'on_the_way',
    etaMinutes: 10,
    vehicle: 'White van',
  });
  for (const to of ['preparing', 'ready', 'picked_up']) await staff.post('/orders/1001/transition', { to });
  await staff.put('/staff/orders/1001/erp-number', { erpNumber: 'SO-88120' });
  await staff.post('/orders/1002/transition', { to: 'preparing' });
  await staff.put('/staff/orders/1002/lines/3/pick', { pickedQty: 1, note: 'One is dented' });
  await staff.put('/staff/orders/1002/lines/3/substitute', { productId: '1' });
}

/** Takes the clients of the users of `READ_PATHS_BY_EMAIL`, in that order. */
export async function createActivity([technician, staff, applicant, manager]) {
  await createContent(manager);
  await technician.patch('/me', { name: 'Marcus Reed', defaultStoreId: '1' });
  for (const api of [technician, applicant]) await api.put('/me/account', { customerAccountNo: '204817' });
  await createOrders(technician, staff);
  await technician.post('/questions?storeId=1&model=ZP32K3E-PFV', Buffer.alloc(0));
  await staff.put('/staff/questions/1/reply', { productId: '6', note: 'Same footprint', version: 1 });
  await technician.post('/lookups', { kind: 'search', q: 'flux brush' });
}
