export type EquipmentCategory =
  'air_conditioner' | 'heat_pump' | 'furnace' | 'air_handler' | 'package_unit' | 'condensing_unit';

export type Component = [position: string, partNo: string, qtyPerUnit?: number];

export interface EquipmentModel {
  partNo: string;
  description: string;
  listPrice: number;
  specs: Record<string, string>;
  components: Component[];
}

/** The models of a family share their documents. */
export interface EquipmentFamily {
  code: string;
  brand: string;
  name: string;
  category: EquipmentCategory;
  models: EquipmentModel[];
}
