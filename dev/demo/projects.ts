import type { CreateProjectRequest } from '@putlog/domain';

export interface DemoProject extends CreateProjectRequest {
  /** The age of the latest weekly inspections. */
  inspectionAgeDays: number;
  scaffolds: { ref: string; location: string }[];
}

function createScaffolds(prefix: string, locations: string[]): DemoProject['scaffolds'] {
  return locations.map((location, index) => ({
    ref: `${prefix}-${String(index + 1).padStart(2, '0')}`,
    location,
  }));
}

export const DEMO_PROJECTS: DemoProject[] = [
  {
    name: 'Riverside Block A',
    client: 'Example Construction',
    clientAddress: '1 Example Way, Leeds',
    address: '12 Riverside Walk, Leeds',
    lat: 53.79391,
    lng: -1.53872,
    inspectionAgeDays: 3,
    scaffolds: createScaffolds('S', [
      'North elevation',
      'East elevation',
      'South elevation',
      'Stair tower',
      'West elevation',
      'Loading bay',
      'Lift shaft',
      'Courtyard, north side',
      'Courtyard, south side',
      'Roof edge protection',
      'Plant room birdcage',
      'Entrance gantry',
      'River wall cantilever',
      'Balconies, east stack',
      'Balconies, west stack',
      'Bin store',
      'Car park ramp',
      'Substation',
      'Site cabin access',
    ]),
  },
  {
    name: 'Canal Wharf',
    client: 'Sample Developments',
    clientAddress: '20 Sample Street, Bradford',
    address: 'Wharf Approach, Shipley',
    lat: 53.83541,
    lng: -1.77823,
    inspectionAgeDays: 2,
    scaffolds: createScaffolds('T', [
      'Warehouse, canal side',
      'Warehouse, yard side',
      'Warehouse, north gable',
      'Warehouse, south gable',
      'Temporary roof',
      'Towpath protection fan',
      'Engine house',
      'Boiler house',
      'Footbridge',
      'Loading gantry',
      'Chimney stack',
      'Hoist tower',
      'Atrium birdcage',
      'Gatehouse',
    ]),
  },
  {
    name: 'Mill Lane School',
    client: 'Example Education Trust',
    clientAddress: '5 Example Square, Wakefield',
    address: 'Mill Lane, Wakefield',
    lat: 53.68331,
    lng: -1.49768,
    inspectionAgeDays: 5,
    scaffolds: [
      ...createScaffolds('H', [
        'Main hall, front',
        'Main hall, rear',
        'Sports hall birdcage',
        'Sports hall entrance',
        'Science block',
        'Library roof',
        'Kitchen flue',
      ]),
      ...createScaffolds('LB', ['Materials hoist', 'Loading bay']),
    ],
  },
  {
    name: 'Station Road',
    client: 'Sample Housing Association',
    address: '41 to 55 Station Road, York',
    lat: 53.95797,
    lng: -1.09318,
    inspectionAgeDays: 1,
    scaffolds: createScaffolds('G', [
      'Gable end',
      'Numbers 41 to 47, front',
      'Numbers 41 to 47, rear',
      'Numbers 49 to 55, front',
      'Numbers 49 to 55, rear',
      'Shared chimney',
      'Pavement gantry',
      'Rubbish chute tower',
    ]),
  },
  {
    name: 'Old Maltings',
    client: 'Example Construction',
    clientAddress: '1 Example Way, Leeds',
    address: 'Maltings Yard, Selby',
    archived: true,
    inspectionAgeDays: 12,
    scaffolds: createScaffolds('M', ['Kiln roof', 'Yard elevation']),
  },
];
