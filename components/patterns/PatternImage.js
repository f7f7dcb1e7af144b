import { PATTERN_APPEARANCE } from '../../constants/patterns';
import { formatPatternToken } from '../../libs/marquee/patternTokens';
import SignImage from '../panel/SignImage';

/** A cached still picture of `pattern`, as a sign would show it. */
export default function PatternImage({ pattern, style }) {
  const sign = { ...PATTERN_APPEARANCE, lines: [formatPatternToken(pattern.name)] };
  return <SignImage sign={sign} patterns={[pattern]} style={style} />;
}
