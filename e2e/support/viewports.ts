export const viewports = {
  tablet: { width: 1194, height: 834 },
  tabletPortrait: { width: 834, height: 1194 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  smallPhone: { width: 320, height: 640 },
};
