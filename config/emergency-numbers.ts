export interface PublicEmergencyNumber {
  service: 'general' | 'ambulance' | 'police' | 'fire';
  number: string;
}

type CountryNumbers = Partial<Record<PublicEmergencyNumber['service'], string>>;

/** Mobile networks route 112 to the local emergency services in nearly every country. */
const DEFAULT_NUMBERS: CountryNumbers = { general: '112' };

/** libphonenumber's short number metadata lists each as an emergency number of its country. */
const NUMBERS_BY_COUNTRY: Partial<Record<string, CountryNumbers>> = {
  AR: { general: '911', ambulance: '107', fire: '100' },
  AT: { general: '112', ambulance: '144', police: '133', fire: '122' },
  AU: { general: '000' },
  BE: { general: '112', police: '101' },
  BR: { ambulance: '192', police: '190', fire: '193' },
  CA: { general: '911' },
  CH: { general: '112', ambulance: '144', police: '117', fire: '118' },
  DE: { general: '112', police: '110' },
  FR: { general: '112', ambulance: '15', police: '17', fire: '18' },
  GB: { general: '999' },
  IL: { ambulance: '101', police: '100', fire: '102' },
  MX: { general: '911' },
  UA: { general: '112', ambulance: '103', police: '102', fire: '101' },
  US: { general: '911' },
  ZA: { general: '112', ambulance: '10177', police: '10111' },
};

/** `country` is an ISO 3166 code. Never empty. */
export function getPublicEmergencyNumbers(country: string | undefined): PublicEmergencyNumber[] {
  const numbers = NUMBERS_BY_COUNTRY[country ?? ''] ?? DEFAULT_NUMBERS;
  return (['general', 'ambulance', 'police', 'fire'] as const).flatMap((service) => {
    const number = numbers[service];
    return number ? [{ service, number }] : [];
  });
}
