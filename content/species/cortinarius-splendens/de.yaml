description: Ein schleimiger, innen wie außen leuchtend gelber Schleierling mit scharf gerandeter Knolle. In Frankreich wurde er mit schwerem Nierenversagen in Verbindung gebracht.
features:
  cap: 3–8 cm, schwefel- bis chromgelb, in der Mitte braunfleckig, feucht schleimig.
  gills: Leuchtend gelb, dann rostfarben; gedrängt und ausgebuchtet.
  stem: 3–7 cm, gelb, mit rostigen Schleierfasern und gerandeter Knolle auf gelbem Myzel.
  sporePrint: Rostbraun.
  flesh: Durchgehend leuchtend gelb. Fast geruchlos.
habitat: Unter Buchen auf Kalk; ein sehr naher Verwandter wächst bei Fichten.
toxicity:
  effect: Ihm wird lebensbedrohliches Nierenversagen ähnlich der Orellaninvergiftung zugeschrieben. Der Giftstoff ist unbekannt.
  onset: Um Tage verzögert, möglicherweise um zwei Wochen oder mehr. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  tricholoma-equestre: Der Schöngelbe Klumpfuß hat gelbes Fleisch, eine gerandete Knolle, einen Haarschleier und rostbraune Sporen. Der Grünling hat weißliches Fleisch, keinen Schleier und weiße Sporen. Beide sind lebensgefährlich.
