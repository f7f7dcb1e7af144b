import { FREE_SIGN_LIMIT, PRO_FEATURES } from '../../constants/pro';

/** `feature` is one of PRO_FEATURES; `unlimitedSigns` asks whether one more sign may be saved. */
export function canUseFeature(feature, { isPro, signCount }) {
  return isPro || (feature === PRO_FEATURES.unlimitedSigns && signCount < FREE_SIGN_LIMIT);
}
