import { launchWithOrder, openPlacement } from '../../dev/testing/placementScreen';

jest.mock('../../dev/fakeApi/sampleMesh', () => ({ readSampleMesh: () => '' }));

const mockOnThreeImport = jest.fn();
jest.mock('three', () => {
  mockOnThreeImport();
  return jest.requireActual('three');
});

test('three is evaluated when Placement opens, and not at launch', async () => {
  await launchWithOrder();
  expect(mockOnThreeImport).not.toHaveBeenCalled();

  await openPlacement();

  expect(mockOnThreeImport).toHaveBeenCalled();
});
