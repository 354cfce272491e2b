import { anyOf } from '../patterns';

/** Recognised even without a capital letter. Any other town needs one. */
export const TOWN = anyOf`
  agrigento, alessandria, ancona, aosta, arezzo, ascoli, asti, avellino, bari, belluno, benevento, bergamo, biella, bologna, bolzano, brescia, brindisi, cagliari, campobasso, caserta, catania,
  catanzaro, chieti, como, cosenza, cremona, cuneo, ferrara, firenze, foggia, forli, frosinone, genova, gorizia, grosseto, imperia, latina, lecce, lecco, livorno, lodi, lucca, macerata, mantova, matera,
  messina, milano, modena, monza, napoli, novara, nuoro, olbia, oristano, padova, palermo, parma, pavia, perugia, pesaro, pescara, piacenza, pisa, pistoia, pordenone, potenza, prato, ragusa, ravenna, reggio,
  rieti, rimini, roma, rovigo, salerno, sassari, savona, siena, siracusa, sondrio, spezia, taranto, teramo, terni, torino, trapani, trento, treviso, trieste, udine, varese, venezia, vercelli, verona, vicenza, viterbo,
  alberobello, alghero, amalfi, assisi, bellagio, cefalu, cernobbio, cervinia, civitavecchia, cortina, cortona, courmayeur, desenzano, fasano, fiesole, frascati, gallipoli, lamezia, livigno, lugano, maranello,
  menaggio, merano, mestre, milazzo, monopoli, montalcino, montecatini, montepulciano, orvieto, ostia, ostuni, otranto, peschiera, piombino, polignano, pompei, pompeii, portofino, positano, pozzuoli, praiano,
  rapallo, ravello, rho, riccione, sanremo, sestriere, sirmione, sorrento, stresa, taormina, tivoli, trastevere, tremezzo, tropea, varenna, vaticano, viareggio,
  florence, genoa, milan, naples, padua, rome, turin, vatican, venice`;

/** Starts the names of many towns, as well as meaning a kind of place. */
export const TOWN_PREFIX = anyOf`borgo, cascina, castello, marina, porto, riva, terme`;
