import { anyOf } from '../patterns';

/** Resorts that are named like a port, and are none. */
export const PORTO_TOWN = String.raw`porto (?:cervo|rotondo|ercole|venere|cesareo|recanati|azzurro|santo stefano|san (?:giorgio|paolo))`;

/** Recognised even without a capital letter. Any other town needs one. */
export const TOWN = anyOf`
  agrigento, alessandria, ancona, aosta, arezzo, ascoli, asti, avellino, bari, belluno, benevento, bergamo, biella, bologna, bolzano, brescia, brindisi, cagliari, campobasso, caserta, catania,
  catanzaro, chieti, como, cosenza, cremona, cuneo, ferrara, firenze, foggia, forli, frosinone, genova, gorizia, grosseto, imperia, latina, lecce, lecco, livorno, lodi, lucca, macerata, mantova, matera,
  messina, milano, modena, monza, napoli, novara, nuoro, olbia, oristano, padova, palermo, parma, pavia, perugia, pesaro, pescara, piacenza, pisa, pistoia, pordenone, potenza, prato, ragusa, ravenna, reggio,
  rieti, rimini, roma, rovigo, salerno, sassari, savona, siena, siracusa, sondrio, spezia, taranto, teramo, terni, torino, trapani, trento, treviso, trieste, udine, varese, venezia, vercelli, verona, vicenza, viterbo,
  alberobello, alghero, amalfi, assisi, bellagio, cefalu, cernobbio, cervinia, civitavecchia, cortina, cortona, courmayeur, desenzano, fasano, fiesole, frascati, gallipoli, lamezia, livigno, lugano, maranello,
  menaggio, merano, mestre, milazzo, monopoli, montalcino, montecatini, montepulciano, orvieto, ostia, ostuni, otranto, peschiera, piombino, polignano, pompei, pompeii, portofino, positano, pozzuoli, praiano,
  rapallo, ravello, rho, riccione, sanremo, sestriere, sirmione, sorrento, stresa, taormina, tivoli, trastevere, tremezzo, tropea, varenna, vaticano, viareggio,
  abano, acireale, albenga, alassio, anacapri, andria, anzio, aprilia, arona, asiago, asolo, aversa, bacoli, bardolino, bardonecchia, barletta, barolo, bassano, battipaglia, baveno, bibione,
  bordighera, bormio, bracciano, bressanone, brunico, busto, camogli, canazei, caorle, carpi, carrara, cassino, castellammare, castelfranco, cattolica, cervia, cesena, cesenatico, chianciano,
  chiavari, chieri, chioggia, conegliano, corvara, crema, crotone, domodossola, empoli, ercolano, fabriano, faenza, fano, fiuggi, foligno, follonica, formia, gaeta, gallarate, gardone, gubbio,
  imola, ivrea, jesi, jesolo, lazise, legnano, lerici, levanto, lignano, maiori, malcesine, manarola, maratea, marsala, modica, moncalieri, monterosso, nocera, novi ligure, paestum, palau,
  pienza, pinerolo, pomezia, pontedera, portovenere, recanati, recco, riomaggiore, rovereto, saronno, sassuolo, saturnia, senigallia, seregno, sestri, sperlonga, spoleto, terracina, todi,
  trani, urbino, ventimiglia, verbania, vieste, vietri, vigevano, villasimius, volterra,
  florence, genoa, milan, naples, padua, rome, turin, vatican, venice, ${PORTO_TOWN}`;

/** Starts the names of many towns, as well as meaning a kind of place. */
export const TOWN_PREFIX = anyOf`borgo, cascina, castello, lido, marina, porto, riva, terme`;

/** Too large for its name alone to tell a driver where to wait. */
export const LARGE_CITY = anyOf`roma, rome, milano?, napoli, naples, torino, turin, firenze, florence`;

/** Found in the names of places, and seldom in those of people. */
export const GEOGRAPHIC_WORD = anyOf`
  ${TOWN_PREFIX}, sant?[ao]?, st, punta, baia, cala, capo, forte, lago, lake, monte, passo, madonna, torre, val, valle, isola, ponte, citta, castel[a-z]{0,10}, sul, dei, ligure, veneto, marittim[ao]`;

/** Where people come from, and never an end of a trip. */
export const COUNTRY = anyOf`
  italy, italia, germany, germania, france, francia, spain, spagna, england, inghilterra, scotland, ireland, irlanda, uk, usa, stati uniti, america, canada, australia, argentina, brazil, brasile, mexico, messico,
  japan, giappone, china, cina, korea, corea, india, israele?, poland, polonia, romania, russia, holland, netherlands, olanda, belgium, belgio, sweden, svezia, norway, norvegia, denmark, danimarca, finland, europ[ae]`;
