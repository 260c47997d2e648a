export const viewports = {
  tablet: { width: 1194, height: 834 },
  phone: { width: 390, height: 844 },
};
