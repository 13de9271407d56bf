export const search = {
  title: 'بحث',
  placeholder: 'ابحث عن أكلة، دوا أو محل',
  recent: 'دوّرت عليه قبل كده',
  clearRecent: 'امسح الكل',
  ideasTitle: 'محتار؟ جرّب دول',
  ideas: {
    stew: 'كشري',
    pizza: 'بيتزا',
    wrap: 'شاورما',
    milk: 'لبن',
    cheese: 'جبنة',
    bread: 'عيش',
    pill: 'فيتامين',
    coffee: 'قهوة',
    charger: 'شاحن',
  },
  vendors: 'أماكن',
  products: 'منتجات',
  approximate: 'ملقيناش الاسم بالظبط. دي أسامي قريبة منه.',
  notListed: 'مش لاقي اللي عايزه؟',
  emptyTitle: 'ملقيناهوش',
  emptyMessage: 'محدش قريب منك عارض «{{text}}»، بس نقدر نجيبهولك.',
  askPharmacies: 'اسأل الصيدليات القريبة',
};

export const searchErrors = {};
