import { inRupees, type Paise } from '../money/money';

export const PRODUCTS = ['student_international', 'student_domestic', 'institution'] as const;
export type Product = (typeof PRODUCTS)[number];

export const SECURITIES = ['secured', 'unsecured', 'rftl'] as const;
export type Security = (typeof SECURITIES)[number];

export const CUSTOMER_TYPES = ['student', 'institution'] as const;
export type CustomerType = (typeof CUSTOMER_TYPES)[number];

export interface ProductFacts {
  maxAmount: Paise;
  maxMonths: number;
  lowestRate: string;
  highestRate: string;
  sanctionDays: number | null;
}

const STUDENT = { maxAmount: inRupees(1_25_00_000), lowestRate: '10', highestRate: '25', sanctionDays: 3 };

/** What is on offer today. A loan that already exists is not bound by it. */
export const PRODUCT_FACTS: Record<Product, ProductFacts> = {
  student_international: { ...STUDENT, maxMonths: 204 },
  student_domestic: { ...STUDENT, maxMonths: 180 },
  institution: {
    maxAmount: inRupees(10_00_00_000),
    maxMonths: 180,
    lowestRate: '11',
    highestRate: '25',
    sanctionDays: null,
  },
};
