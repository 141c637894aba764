import { expect, type Page, test } from '@playwright/test';

async function predictFromTemplate(page: Page, templateName: string, reagentQuery: string) {
  await page.goto('/editor?scenario=pro');
  await page.getByRole('button', { name: 'Templates' }).click();
  await page.getByLabel('Search templates').fill(templateName);
  await page.getByRole('button', { name: new RegExp(`^${templateName}$`, 'i') }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByLabel('Search reagents').fill(reagentQuery);
  await page.getByRole('button', { name: reagentQuery, exact: true }).click();
  await page.getByRole('button', { name: 'Predict', exact: true }).click();
}

test('acceptance 2: a template with hot ethoxide gives the Zaitsev alkene and the Hofmann trap', async ({ page }) => {
  await predictFromTemplate(page, '2-bromo-2-methylbutane', 'NaOEt/EtOH, heat');
  await expect(page.getByRole('button', { name: 'Zaitsev', exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'C₅H₁₀' }).first()).toHaveAccessibleName(
    'C₅H₁₀, trisubstituted alkene; 4-carbon chain, methyl at 2, double bond from 2 to 3',
  );
  await expect(page.getByText('The Hofmann alkene')).toBeVisible();
});

test('acceptance 3: the propene template with HBr and peroxides gives 1-bromopropane and the 2-bromo trap', async ({
  page,
}) => {
  await predictFromTemplate(page, 'propene', 'HBr, peroxides (ROOR)');
  await expect(page.getByRole('img', { name: 'C₃H₇Br' }).first()).toHaveAccessibleName(
    'C₃H₇Br, primary alkyl halide; 3-carbon chain, bromo at 1',
  );
  await expect(page.getByRole('img', { name: 'C₃H₇Br, secondary alkyl halide' }).last()).toBeVisible();
});

test('acceptance 5: benzene with H₂ and Pd/C shows the unsupported message and no product', async ({ page }) => {
  await predictFromTemplate(page, 'benzene', 'H₂, Pd/C');
  await expect(page.getByText('No supported reaction for this structure and reagent set')).toBeVisible();
  await expect(page.getByText('Major product')).toHaveCount(0);
});

test('a pick from far down the list brings the sequence back into view', async ({ page }) => {
  await page.goto('/reagents?scenario=reactant_drawn');
  await page.getByRole('button', { name: 'NaSH', exact: true }).tap();
  await expect(page.getByRole('button', { name: 'Remove step 1, NaSH' })).toBeInViewport({ ratio: 1 });
});
