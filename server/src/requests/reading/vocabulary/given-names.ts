import { anyOf } from '../patterns';

/** Italian offices often write the surname first. These show which way round a name is. */
export const GIVEN_NAME = anyOf`
  alberto, aldo, alessandra, alessandro, alessia, alessio, alice, andrea, angela, angelo, anna, antonella, antonio, barbara, beatrice, carla, carlo, caterina, chiara, claudia, claudio, cristina,
  daniela, daniele, dario, davide, diego, domenico, edoardo, elena, eleonora, elisa, elisabetta, emanuela, emanuele, enrico, enzo, fabio, fabrizio, federica, federico, filippo, francesca, francesco,
  gabriele, giacomo, giancarlo, gianluca, gianni, giorgia, giorgio, giovanna, giovanni, giulia, giulio, giuseppe, guido, ilaria, irene, laura, leonardo, lorenzo, luca, lucia, luciano, luigi, luisa,
  manuela, marco, maria, mario, marta, martina, massimiliano, massimo, matteo, mattia, maurizio, mauro, michela, michele, monica, nicola, paola, paolo, pasquale, patrizia, piero, pietro, raffaele,
  renato, riccardo, roberta, roberto, salvatore, sara, serena, sergio, silvia, simona, simone, sofia, stefania, stefano, teresa, tommaso, umberto, valentina, valeria, valerio, vincenzo, vittorio`;
