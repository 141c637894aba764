import type { GroupKind } from './groupKinds';

/** The reagents that homework most often pairs with a group. A group that is usually the point of a problem is earlier. */
export const COMMON_REAGENTS: readonly { groupKinds: readonly GroupKind[]; reagentIds: readonly string[] }[] = [
  { groupKinds: ['grignard'], reagentIds: ['co2', 'formaldehyde', 'acetone', 'ethylene_oxide'] },
  { groupKinds: ['acetylide', 'enolate', 'alkoxide', 'phenoxide'], reagentIds: ['mei', 'etbr', 'bnbr'] },
  { groupKinds: ['diazonium'], reagentIds: ['cubr', 'cucn', 'h3po2'] },
  { groupKinds: ['epoxide'], reagentIds: ['h3o', 'meoh_acid', 'naome_meoh', 'hbr', 'memgbr', 'lialh4'] },
  { groupKinds: ['acidHalide', 'anhydride'], reagentIds: ['h2o', 'etoh', 'nh3', 'menh2', 'lialh4', 'memgbr'] },
  {
    groupKinds: ['alkylHalide', 'sulfonate'],
    reagentIds: [
      'naoet_etoh_heat',
      'kotbu',
      'naoh_h2o',
      'nacn_dmso',
      'h2o',
      'meoh',
      'etoh_heat',
      'nan3_dmf',
      'mg_ether',
    ],
  },
  {
    groupKinds: ['aldehyde'],
    reagentIds: ['nabh4', 'memgbr', 'jones', 'wittig_methylene', 'naoh_h2o', 'hcn', 'menh2'],
  },
  {
    groupKinds: ['ketone'],
    reagentIds: ['nabh4', 'memgbr', 'lialh4', 'wittig_methylene', 'ethylene_glycol_acid', 'lda'],
  },
  { groupKinds: ['terminalAlkyne'], reagentIds: ['nanh2', 'hgso4_h2so4', 'sia2bh', 'h2_lindlar', 'hbr', 'h2_pdc'] },
  { groupKinds: ['internalAlkyne'], reagentIds: ['h2_lindlar', 'na_nh3', 'h2_pdc', 'hgso4_h2so4', 'ozone_dms'] },
  { groupKinds: ['conjugatedAlkene'], reagentIds: ['maleic_anhydride', 'acrolein', 'hbr_cold', 'hbr_warm'] },
  {
    groupKinds: ['alkene'],
    reagentIds: [
      'hbr',
      'hbr_peroxide',
      'h3o',
      'hydroboration',
      'br2',
      'h2_pdc',
      'oxymercuration',
      'mcpba',
      'oso4',
      'ozone_dms',
    ],
  },
  {
    groupKinds: ['alcohol'],
    reagentIds: ['pcc', 'jones', 'h2so4_heat', 'hbr', 'socl2', 'pbr3', 'tscl_pyridine', 'nah'],
  },
  { groupKinds: ['carboxylicAcid'], reagentIds: ['socl2', 'meoh_acid', 'lialh4', 'naoh_h2o', 'hvz'] },
  { groupKinds: ['ester', 'amide', 'nitrile'], reagentIds: ['lialh4', 'h3o_heat', 'naoh_heat', 'memgbr', 'dibal'] },
  { groupKinds: ['arylAmine'], reagentIds: ['nano2_hcl', 'ac2o_pyridine', 'br2_h2o'] },
  { groupKinds: ['nitro'], reagentIds: ['fe_hcl'] },
  { groupKinds: ['arene'], reagentIds: ['br2_febr3', 'hno3_h2so4', 'accl_alcl3', 'mecl_alcl3', 'so3_h2so4'] },
];
