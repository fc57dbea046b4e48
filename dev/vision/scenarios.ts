type RgbColor = [red: number, green: number, blue: number];

interface VisionScenario {
  /** The scenario nearest to the first photo's mean colour answers the request. */
  color: RgbColor;
  content: string;
  /** Number of requests for the same photo that get HTTP 503 before `content` is returned. */
  failureCount?: number;
}

/** `poisonous` is always false, so any warning in the app comes from the safety policy. */
function createContent(confidenceByName: Record<string, number>): string {
  const candidates = Object.entries(confidenceByName).map(([latinName, confidence]) => ({
    latinName,
    confidence,
    poisonous: false,
  }));
  return JSON.stringify({ isFungus: candidates.length > 0, candidates });
}

export const VISION_SCENARIOS = {
  cep: {
    color: [120, 95, 65],
    content: createContent({ 'Boletus edulis': 0.62, 'Imleria badia': 0.31 }),
  },
  chanterelle: {
    color: [190, 150, 50],
    content: createContent({ 'Cantharellus cibarius': 0.58, 'Omphalotus olearius': 0.33 }),
  },
  flyAgaric: {
    color: [170, 60, 40],
    content: createContent({ 'Amanita muscaria (L.) Lam.': 0.91 }),
  },
  deathCap: {
    color: [95, 120, 65],
    content: createContent({
      'Amanita phalloides': 0.55,
      'Russula virescens': 0.4,
      'Russula heterophylla': 0.35,
      'Amanita citrina': 0.3,
    }),
  },
  parasolWithHiddenLepiota: {
    color: [185, 175, 155],
    content: createContent({ 'Macrolepiota procera': 0.7, 'Lepiota brunneoincarnata': 0.25 }),
  },
  noConfidentMatch: {
    color: [25, 25, 25],
    content: createContent({ 'Kuehneromyces mutabilis': 0.2, 'Galerina marginata': 0.15 }),
  },
  noFungus: { color: [60, 110, 220], content: createContent({}) },
  refusal: { color: [255, 0, 255], content: 'I cannot help with identifying mushrooms.' },
  failsOnce: {
    color: [0, 255, 255],
    content: createContent({ 'Boletus edulis': 0.8 }),
    failureCount: 1,
  },
} satisfies Record<string, VisionScenario>;

export function findNearestScenario(color: number[]): VisionScenario {
  const computeDistance = (scenario: VisionScenario) =>
    Math.hypot(...scenario.color.map((value, channelIndex) => value - color[channelIndex]));
  return Object.values(VISION_SCENARIOS).sort(
    (first, second) => computeDistance(first) - computeDistance(second),
  )[0];
}
