import type { GroundTone } from '@/store/api/generated';

export interface MapPalette {
  land: string;
  lawn: string;
  hedge: string;
  sand: string;
  water: string;
  shallows: string;
  walkway: string;
  walkwayEdge: string;
  bridge: string;
  asphalt: string;
  raceway: string;
  marking: string;
  shadow: string;
  roofShade: string;
  roofStripe: string;
  label: string;
  labelBackground: string;
  route: string;
  routeCasing: string;
  positionHalo: string;
  /** Zone and hotel grounds. */
  grounds: Record<GroundTone, string>;
  /** Roofs and ride tracks. */
  structures: Record<GroundTone, string>;
  foliage: Partial<Record<GroundTone, string>> & { jade: string };
}

export const lightMapPalette: MapPalette = {
  land: '#B5DFA6',
  lawn: '#CBEAB6',
  hedge: '#8FCB86',
  sand: '#FBF0D2',
  water: '#74C8F3',
  shallows: '#A5DEF9',
  walkway: '#FFFDF7',
  walkwayEdge: '#DECDA9',
  bridge: '#B9804F',
  asphalt: '#CDD3DC',
  raceway: '#667085',
  marking: '#FFFFFF',
  shadow: 'rgba(38, 66, 44, 0.2)',
  roofShade: 'rgba(255, 255, 255, 0.28)',
  roofStripe: '#FFF8EC',
  label: '#2F4A38',
  labelBackground: 'rgba(255, 255, 255, 0.78)',
  route: '#0A5BF0',
  routeCasing: '#C3D6FF',
  positionHalo: 'rgba(10, 91, 240, 0.2)',
  grounds: {
    blue: '#D3E8E6',
    jade: '#A9DDB4',
    lime: '#DCEFC0',
    pink: '#F8DDE6',
    red: '#F3DCD0',
    slate: '#DDE3E6',
    terracotta: '#F5D5A8',
    violet: '#DFDDF5',
    wood: '#E9D9BC',
    yellow: '#F5E8C8',
  },
  structures: {
    blue: '#4A8CEB',
    jade: '#169873',
    lime: '#7CBF4E',
    pink: '#E865AC',
    red: '#EC5238',
    slate: '#78869C',
    terracotta: '#E5825A',
    violet: '#8468EC',
    wood: '#A2622F',
    yellow: '#F2B52C',
  },
  foliage: { jade: '#62B274', lime: '#8BCB7F', pink: '#F4A9CB', yellow: '#D9C76A' },
};

export const darkMapPalette: MapPalette = {
  land: '#1A3835',
  lawn: '#20433C',
  hedge: '#2E5F52',
  sand: '#3D4245',
  water: '#17518A',
  shallows: '#2468A6',
  walkway: '#5A6680',
  walkwayEdge: '#222C40',
  bridge: '#6B5340',
  asphalt: '#2B3547',
  raceway: '#11161F',
  marking: '#76829B',
  shadow: 'rgba(0, 0, 0, 0.32)',
  roofShade: 'rgba(255, 255, 255, 0.16)',
  roofStripe: '#C9CEDB',
  label: '#DCE6EA',
  labelBackground: 'rgba(11, 17, 32, 0.72)',
  route: '#FFFFFF',
  routeCasing: '#1F66F2',
  positionHalo: 'rgba(133, 176, 255, 0.32)',
  grounds: {
    blue: '#1D3547',
    jade: '#17403A',
    lime: '#244033',
    pink: '#3A2F48',
    red: '#3A2F39',
    slate: '#27323F',
    terracotta: '#3E3432',
    violet: '#2B2F52',
    wood: '#38362F',
    yellow: '#343A39',
  },
  structures: {
    blue: '#3F76C9',
    jade: '#27A583',
    lime: '#6BA446',
    pink: '#C05A96',
    red: '#D2543F',
    slate: '#66738A',
    terracotta: '#B86C4E',
    violet: '#7760D1',
    wood: '#9A6A40',
    yellow: '#CB9D33',
  },
  foliage: { jade: '#28644F', lime: '#357659', pink: '#74486B', yellow: '#62633C' },
};
