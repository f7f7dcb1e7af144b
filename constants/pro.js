export const PRO_FEATURES = {
  unlimitedSigns: 'unlimitedSigns',
  mp4: 'mp4',
  highResolution: 'highResolution',
  noWatermark: 'noWatermark',
  proTemplates: 'proTemplates',
  dotEditor: 'dotEditor'
};

export const FREE_SIGN_LIMIT = 3;

/** The product ID of each product type in both stores, from the shortest term to the longest. */
export const PRODUCT_IDS = {
  weekly: 'app.dotglow.pro.weekly',
  monthly: 'app.dotglow.pro.monthly',
  yearly: 'app.dotglow.pro.yearly',
  lifetime: 'app.dotglow.pro.lifetime'
};

export const PRODUCT_TYPES = Object.keys(PRODUCT_IDS);
