import { layoutPanel, serializePanelSpec } from '../../../libs/marquee/panelSpec';
import { createSolidPattern } from './drawing';

const box = { width: 358, height: 76 };

describe('serializePanelSpec', () => {
  const sign = { lines: ['{Crown}'] };
  const crown = createSolidPattern('Crown', 5, 7);
  const specJson = serializePanelSpec({ sign, patterns: [crown], box });

  test('ignores the name, speed and colour', () => {
    const editedSign = { ...sign, name: 'Royal', speed: 9, color: '#00FF00' };
    expect(serializePanelSpec({ sign: editedSign, patterns: [crown], box })).toBe(specJson);
  });

  test('ignores patterns that the text does not use', () => {
    const patterns = [crown, createSolidPattern('Other', 5, 7)];
    expect(serializePanelSpec({ sign, patterns, box })).toBe(specJson);
  });

  test('changes with a pattern that the text uses', () => {
    const patterns = [createSolidPattern('Crown', 6, 7)];
    expect(serializePanelSpec({ sign, patterns, box })).not.toBe(specJson);
  });
});

describe('layoutPanel', () => {
  test('uses a fixed grid', () => {
    const fixedBox = { ...box, rowCount: 9, columnCount: 20 };

    const layout = layoutPanel({ sign: { lines: ['GO'] }, box: fixedBox });

    expect(layout).toMatchObject({ rowCount: 9, columnCount: 20 });
  });
});
