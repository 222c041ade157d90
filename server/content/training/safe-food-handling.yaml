id: safe-food-handling
position: 8
status: published
title:
  en: Safe food handling
  es: Manejo seguro de los alimentos
summary:
  en: Safe temperatures, a clean kitchen, and meals served on time and as ordered.
  es: Temperaturas seguras, una cocina limpia y comidas servidas a tiempo y según lo indicado.
citations:
  - '59A-36.011(3)(e)'
  - '64E-12.004'
  - '64E-12.009'
  - '59A-36.012(2)'
reviewedOn: 2027-01-10
lessons:
  - id: temperatures
    title:
      en: Keep it cold or hot
      es: Bien frío o bien caliente
    body:
      en: |
        Some foods, such as meat, milk and cooked leftovers, become unsafe when they sit out.

        In a home licensed for up to 5 residents, keep these foods:

        - **Cold:** 41°F or below
        - **Hot:** 140°F or above

        They may be outside those temperatures for no more than **4 hours in total**. Add up the time for thawing, preparing, serving and cooling.

        Larger facilities follow more of the state's food hygiene rules. Ask the person in charge of food which limits your kitchen uses.

        Check the thermometer in the refrigerator, and report it if the reading is too warm.

        ## Catered meals

        If a caterer delivers meals, take the temperature of these foods **when they arrive**. Log it with the date, time and name of the food. Occasional takeout, such as pizza, needs no log.
      es: |
        Algunos alimentos, como la carne, la leche y las sobras, se vuelven peligrosos si se dejan afuera.

        En un hogar con licencia para un máximo de 5 residentes, manténgalos:

        - **Fríos:** a 41 °F o menos
        - **Calientes:** a 140 °F o más

        No pueden pasar más de **4 horas en total** fuera de esas temperaturas. Sume el tiempo de descongelar, preparar, servir y enfriar.

        Los centros más grandes siguen más reglas estatales de higiene. Pregunte al encargado de alimentos qué límites usa su cocina.

        Revise el termómetro del refrigerador y avise si marca demasiado.

        ## Comida de cantina o catering

        Si un proveedor trae las comidas, mida la temperatura de estos alimentos **al recibirlos**. Anótela con la fecha, la hora y el nombre del alimento. No hace falta anotar un pedido ocasional, como una pizza.
  - id: clean-kitchen
    title:
      en: A clean kitchen
      es: Una cocina limpia
    body:
      en: |
        Kitchen rules vary with the size of the facility. These habits come from the rules for homes with up to 10 residents.

        ## Protect the food

        - Use only clean, unspoiled food. Never serve home-canned food.
        - Keep it safe from dust, insects, leaks, coughs and sneezes.
        - Label each container with what is inside, and date leftovers.
        - Lock up toxic cleaners, away from food.

        ## Hands and dishes

        If there is a handwashing sink, use it only for hands. Wash dishes with hot water and detergent, then rinse them well.

        ## Pets

        Keep animals out of the kitchen while food is prepared or served. If you touch one, **wash your hands** before you handle food.
      es: |
        Las reglas de cocina varían según el tamaño del centro. Estos hábitos vienen de las reglas para hogares de hasta 10 residentes.

        ## Proteja los alimentos

        - Use solo alimentos limpios y en buen estado. Nunca sirva conservas caseras.
        - Protéjalos del polvo, los insectos, las goteras, la tos y los estornudos.
        - Marque cada envase con su contenido y póngales fecha a las sobras.
        - Guarde los limpiadores tóxicos bajo llave, lejos de la comida.

        ## Manos y platos

        Si hay un lavamanos, úselo solo para las manos. Friegue los platos con agua caliente y detergente, y enjuáguelos bien.

        ## Mascotas

        No deje entrar animales a la cocina mientras se prepara o se sirve comida. Si toca uno, **lávese las manos** antes de tocar los alimentos.
  - id: serving-meals
    title:
      en: The right meal, on time
      es: La comida correcta, a tiempo
    body:
      en: |
        ## Follow the menu

        You may swap a food for another of similar nutritional value. Write the change on the menu **before or when** you serve the meal.

        ## Special diets

        Prepare and serve a therapeutic diet just as the health care provider ordered. If the resident refuses it, the refusal must be written down and the provider must be told.

        ## Watch the clock

        - After a meal ends, the next one starts **2 to 6 hours** later.
        - Overnight, breakfast starts no more than **14 hours** after dinner ends.

        Offer a snack at least once a day to residents who cannot use a kitchen. A snack does not count as a meal.
      es: |
        ## Siga el menú

        Puede cambiar un alimento por otro de valor nutritivo parecido. Anote el cambio en el menú **antes de servir o al servir** la comida.

        ## Dietas especiales

        Prepare y sirva la dieta terapéutica tal como la ordenó el proveedor de salud. Si el residente la rechaza, hay que anotarlo y avisar al proveedor.

        ## Esté pendiente de la hora

        - Deben pasar de **2 a 6 horas** entre el final de una comida y el comienzo de la siguiente.
        - No deje pasar más de **14 horas** entre el final de la cena y el comienzo del desayuno.

        Ofrezca una merienda al menos una vez al día a los residentes que no tienen acceso a una cocina. La merienda no cuenta como comida.
