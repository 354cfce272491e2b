/** The look of lesser buttons in a row that wraps. */
export const sideAction = { grow: true, writes: true, look: 'surface', style: { flexBasis: 'auto' } } as const;

/** The same in equal columns, as under a document's top card. */
export const gridAction = { ...sideAction, style: { flexBasis: 136 } } as const;

/** The look of a document's next step. */
export const mainAction = { tall: true, grow: true, writes: true, look: 'gold' } as const;
