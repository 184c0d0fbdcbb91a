/** The two ways in which a network path fails: with an error, or in silence. */
export const OUTAGES = [
  { adjective: 'cut', startOutage: (proxy) => proxy.dropConnections() },
  { adjective: 'black-holed', startOutage: (proxy) => proxy.blackHole() },
];
