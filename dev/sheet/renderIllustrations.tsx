import { renderToStaticMarkup } from 'react-dom/server';
import { ArcScene } from '../../src/components/illustrations/scan/ArcScene';
import {
  CutIllustration,
  PrintIllustration,
  RulerIllustration,
  TapeIllustration,
} from '../../src/components/illustrations/scan/boardSteps';
import {
  OneHelperScene,
  PostureScene,
  TwoHelpersScene,
} from '../../src/components/illustrations/scan/scenes';

const ILLUSTRATIONS = {
  print: <PrintIllustration />,
  ruler: <RulerIllustration />,
  cut: <CutIllustration />,
  tape: <TapeIllustration />,
  'two-helpers': <TwoHelpersScene />,
  'one-helper': <OneHelperScene />,
  posture: <PostureScene />,
  arc: <ArcScene />,
};

/** Returns the name and the SVG markup of each illustration. */
export function renderIllustrations(): [string, string][] {
  return Object.entries(ILLUSTRATIONS).map(([name, element]) => [
    name,
    renderToStaticMarkup(element),
  ]);
}
