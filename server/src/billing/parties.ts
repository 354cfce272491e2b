import type { Buyer, Seller } from '@berlina/domain/billing/documents';

import type { Caller } from '../core/access';
import { type Db, type Sql, sql } from '../core/database';
import { findSettings } from './settings';

const USUAL_TERMS_DAYS = 30;

/** The company's details as they are today. */
export async function findSeller(db: Db, caller: Caller): Promise<Seller> {
  const { id, name, vatNumber, country, phone, currency } = caller.company;
  const { iban, taxRegime, taxCode, street, postcode, town, province } = await findSettings(db, caller);
  const { email } = await db.one<Seller>(sql`select reply_email as email from companies where id = ${id}`);
  const address = { street, postcode, town, province, country };
  return { name, vatNumber, taxCode, taxRegime, ...address, phone, email, currency, iban };
}

/** A `Buyer`, from `clients c`. */
export function buyerJson({ company }: Caller): Sql {
  return sql`
    jsonb_build_object(
      'kind', c.kind, 'name', c.name, 'vatNumber', c.vat_number, 'taxCode', c.tax_code, 'street', c.street,
      'postcode', c.postcode, 'town', c.town, 'province', c.province, 'country', c.country, 'email', c.email,
      'recipientCode', c.recipient_code, 'pec', c.pec, 'language', coalesce(c.language, ${company.language}),
      'paymentTermsDays', coalesce(c.payment_terms_days, ${USUAL_TERMS_DAYS})
    )`;
}

/** The client's details as they are today. */
export async function findBuyer(db: Db, caller: Caller, clientId: string): Promise<Buyer> {
  const { buyer } = await db.one<{ buyer: Buyer }>(sql`
    select ${buyerJson(caller)} as buyer from clients c where c.company_id = ${caller.companyId} and c.id = ${clientId}`);
  return buyer;
}
