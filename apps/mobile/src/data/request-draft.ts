import type { Booking, Place, Seller, Vehicle } from '@vigie/api';
import {
  chosen,
  FUELS,
  GEARBOXES,
  LIMITS,
  optionalField,
  typedFields,
  yearUpTo,
  type Fuel,
  type Gearbox,
} from '@vigie/domain';
import type { Formatter } from '@vigie/i18n';
import * as v from 'valibot';
import type { Storage } from '../platform/storage-types';
import { Stored } from './stored';

const BLANK = {
  place: null as Place | null,
  street: '',
  make: '',
  model: '',
  year: '',
  fuel: null as Fuel | null,
  gearbox: null as Gearbox | null,
  askingPrice: '',
  engine: '',
  vin: '',
  questions: Array<string>(LIMITS.questions).fill(''),
  mileage: '',
  plate: '',
  listingUrl: '',
  sellerName: '',
  sellerPhone: '',
};

/** The form as it is typed. */
export type TypedRequest = typeof BLANK;

export interface CarRequest {
  place: Place;
  vehicle: Vehicle;
  askingCents: number;
  seller: Seller;
  questions: string[];
}

export function requestSchema(now: Date): v.GenericSchema<TypedRequest, CarRequest> {
  return v.pipe(
    v.object({
      place: chosen(v.custom<Place>(Boolean)),
      street: optionalField(typedFields.line),
      make: typedFields.line,
      model: typedFields.line,
      year: yearUpTo(now),
      fuel: chosen(v.picklist(FUELS)),
      gearbox: chosen(v.picklist(GEARBOXES)),
      askingPrice: typedFields.askingPrice,
      engine: optionalField(typedFields.line),
      vin: optionalField(typedFields.vin),
      questions: v.array(optionalField(typedFields.line)),
      mileage: optionalField(typedFields.mileage),
      plate: optionalField(typedFields.plate),
      listingUrl: typedFields.listingUrl,
      sellerName: optionalField(typedFields.name),
      sellerPhone: optionalField(typedFields.phone),
    }),
    v.transform(
      ({ place, street, askingPrice, sellerName, sellerPhone, mileage, questions, ...car }) => ({
        place: { ...place, street },
        vehicle: { ...car, mileageKm: mileage },
        askingCents: askingPrice,
        questions: questions.filter((question) => question !== null),
        seller: { name: sellerName, phone: sellerPhone },
      }),
    ),
  );
}

/** The request being written, kept on the device until it is booked. */
export class RequestDraft extends Stored<TypedRequest> {
  constructor(storage: Storage) {
    super(storage, 'request-draft', BLANK);
  }

  /** Null while the form is not valid. */
  read(now: Date): CarRequest | null {
    const result = v.safeParse(requestSchema(now), this.value);
    return result.success ? result.output : null;
  }

  /** To ask someone else about the same car. */
  copy({ place, vehicle, askingCents, seller, questions }: Booking, format: Formatter): void {
    const { mileageKm, year, engine, vin, plate, listingUrl, ...car } = vehicle;
    this.set({
      ...car,
      place,
      street: place.street ?? '',
      year: String(year),
      askingPrice: format.typedMoney(askingCents),
      mileage: mileageKm === null ? '' : format.number(mileageKm),
      engine: engine ?? '',
      vin: vin ?? '',
      questions: BLANK.questions.map((_, at) => questions[at] ?? ''),
      plate: plate ?? '',
      listingUrl: listingUrl ?? '',
      sellerName: seller.name ?? '',
      sellerPhone: seller.phone ? format.phone(seller.phone) : '',
    });
  }
}
