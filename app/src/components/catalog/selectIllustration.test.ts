import { selectIllustration } from './selectIllustration';

describe('selectIllustration', () => {
  it.each([
    ['compressor', 'Scroll, 2.5 ton', null, 'compressor'],
    ['part', 'Motor run capacitor, 5 µF', null, 'capacitor'],
    ['part', 'Contactor, 24 V coil', null, 'contactor'],
    ['part', 'Liquid line filter drier', null, 'drier'],
    ['part', 'Condenser fan motor, needs a 5 µF capacitor', null, 'motor'],
    ['part', 'SPP6', 'start_kit', 'capacitor'],
    ['part', 'Compressor mounting grommet', null, 'carton'],
    ['model', '80,000 Btu/h gas furnace', null, 'furnace'],
    ['model', 'Walk-in condensing unit', null, 'condensingUnit'],
    ['model', 'Rooftop package', null, 'condenser'],
  ])('maps the %s "%s" in category %s to %s', (kind, description, category, expected) => {
    expect(selectIllustration({ kind, description, category })).toBe(expected);
  });
});
