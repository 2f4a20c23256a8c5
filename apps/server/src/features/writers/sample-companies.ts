export type SampleStory = {
  title: string;
  excerpt: string;
  label: string;
  path: string;
  /** A subject and an opening paragraph that say no more than the excerpt does. */
  subject: string;
  opening: string;
};

export type SampleCompany = {
  name: string;
  domain: string;
  stories: SampleStory[];
};

/** Invented companies. They sit under example.com, so none can be mistaken for a real one. */
export const SAMPLE_COMPANIES: SampleCompany[] = [
  {
    name: 'Northwind',
    domain: 'northwind.example.com',
    stories: [
      {
        title: 'Northwind expands to Leeds',
        excerpt:
          'Northwind has opened a second depot in Leeds. It will serve the north of England with next-day delivery.',
        label: 'Company news',
        path: '/news',
        subject: 'Quick idea for the Leeds depot',
        opening:
          'Saw that Northwind opened a second depot in Leeds. Planning routes across sites gets hard quickly.',
      },
      {
        title: 'About Northwind',
        excerpt: 'Northwind runs 85 vans and delivers for independent grocers across England.',
        label: 'About page',
        path: '/about',
        subject: 'Delivery windows at Northwind',
        opening:
          'I read that Northwind runs 85 vans for independent grocers. Small drops with tight windows leave little slack.',
      },
    ],
  },
  {
    name: 'Quayside',
    domain: 'quayside.example.com',
    stories: [
      {
        title: 'Our new Porto route',
        excerpt:
          'Quayside has added a weekly sailing to Porto. Customs paperwork for each container is still prepared by hand.',
        label: 'Company blog',
        path: '/blog',
        subject: 'Customs paperwork at Quayside',
        opening:
          'Your post on the weekly sailing to Porto mentioned that customs paperwork for each container is still prepared by hand. That must eat into the day.',
      },
      {
        title: 'About Quayside',
        excerpt:
          'Quayside is a freight forwarder handling 9,000 containers a year for wine and cork exporters.',
        label: 'About page',
        path: '/about',
        subject: 'Harvest season at Quayside',
        opening:
          'I read that Quayside handles 9,000 containers a year for wine and cork exporters. I imagine they do not arrive evenly.',
      },
    ],
  },
  {
    name: 'Polar Foods',
    domain: 'polarfoods.example.com',
    stories: [
      {
        title: 'Polar Foods wins a national contract',
        excerpt: 'Polar Foods will supply frozen fish to 140 supermarkets under a new national contract.',
        label: 'Company news',
        path: '/news',
        subject: 'Cold chain at Polar Foods',
        opening:
          'Congratulations on the contract to supply frozen fish to 140 supermarkets. With frozen goods, a late truck costs more than an apology.',
      },
      {
        title: 'About Polar Foods',
        excerpt: 'Polar Foods runs its own refrigerated fleet from a cold store in Bergen.',
        label: 'About page',
        path: '/about',
        subject: 'Your fleet in Bergen',
        opening:
          'I noticed that Polar Foods runs its own refrigerated fleet from Bergen. Keeping it full in both directions is the hard part.',
      },
    ],
  },
  {
    name: 'Kestrel',
    domain: 'kestrel.example.com',
    stories: [
      {
        title: 'Kestrel introduces home collection',
        excerpt: 'Kestrel now offers free home collection for returns on all furniture orders.',
        label: 'Company news',
        path: '/news',
        subject: 'Returns handling at Kestrel',
        opening:
          'Saw that Kestrel now offers free home collection for returns. Fitting collections around deliveries is where most plans fall apart.',
      },
      {
        title: 'About Kestrel',
        excerpt: 'Kestrel makes flat-pack furniture in Leipzig and delivers with its own crews.',
        label: 'About page',
        path: '/about',
        subject: 'Delivery crews at Kestrel',
        opening:
          'I read that Kestrel delivers with its own crews. That is good for customers and demanding for whoever plans their day.',
      },
    ],
  },
  {
    name: 'Meridian Cargo',
    domain: 'meridiancargo.example.com',
    stories: [
      {
        title: 'A new hub in Rotterdam',
        excerpt: 'Meridian Cargo is building a cross-docking hub in Rotterdam with 32 loading bays.',
        label: 'Company news',
        path: '/news',
        subject: 'Your Rotterdam hub',
        opening:
          'I saw that Meridian Cargo is building a cross-docking hub in Rotterdam. A new site is a rare chance to rethink how the day is planned.',
      },
      {
        title: 'Work at Meridian Cargo',
        excerpt: 'Meridian Cargo is hiring transport planners for its night shift.',
        label: 'Careers page',
        path: '/careers',
        subject: 'Night planning at Meridian Cargo',
        opening:
          'Noticed that you are hiring transport planners for the night shift. Handovers between shifts are where details go missing.',
      },
    ],
  },
  {
    name: 'Alder Freight',
    domain: 'alderfreight.example.com',
    stories: [
      {
        title: 'Alder Freight buys Pennine Haulage',
        excerpt: 'Alder Freight has acquired Pennine Haulage and will merge the two dispatch teams.',
        label: 'Company news',
        path: '/news',
        subject: 'Dispatch at Alder Freight',
        opening:
          'Saw that Alder Freight has acquired Pennine Haulage. Merging dispatch teams usually means merging habits as well as tools.',
      },
      {
        title: 'About Alder Freight',
        excerpt: 'Alder Freight is a family-owned pallet carrier with 60 trucks.',
        label: 'About page',
        path: '/about',
        subject: 'Empty miles at Alder Freight',
        opening:
          'I read that Alder Freight is a family-owned pallet carrier with 60 trucks. At that size, every empty run shows.',
      },
    ],
  },
  {
    name: 'Juniper Couriers',
    domain: 'junipercouriers.example.com',
    stories: [
      {
        title: 'Going electric',
        excerpt: 'Juniper Couriers is replacing its diesel vans with electric ones, starting in Bristol.',
        label: 'Company blog',
        path: '/blog',
        subject: 'Electric vans in Bristol',
        opening:
          'I enjoyed your post on replacing diesel vans with electric ones. Range and charging add a new limit to every route.',
      },
      {
        title: 'About Juniper Couriers',
        excerpt: 'Juniper Couriers makes same-day deliveries for clinics and laboratories.',
        label: 'About page',
        path: '/about',
        subject: 'Same-day runs at Juniper Couriers',
        opening:
          'I read that Juniper Couriers makes same-day deliveries for clinics and laboratories. Those jobs rarely wait for the morning plan.',
      },
    ],
  },
  {
    name: 'Brightloom',
    domain: 'brightloom.example.com',
    stories: [
      {
        title: 'Brightloom raises $18 million',
        excerpt:
          'Brightloom has raised $18 million and plans to hire forty new reps for its field sales team.',
        label: 'Company news',
        path: '/news',
        subject: 'Onboarding forty new reps',
        opening:
          'Congratulations on the funding. I read that Brightloom plans to hire forty new reps, and a team that grows so fast soon outgrows its calendar.',
      },
      {
        title: 'About Brightloom',
        excerpt: 'Brightloom makes ordering software for cafés and installs it on site.',
        label: 'About page',
        path: '/about',
        subject: 'Site visits at Brightloom',
        opening:
          'I noticed that Brightloom installs its ordering software on site. Booking those visits is a job in itself.',
      },
    ],
  },
  {
    name: 'Fjord Labs',
    domain: 'fjordlabs.example.com',
    stories: [
      {
        title: 'What we learned from our trials',
        excerpt:
          'Fjord Labs runs field trials at 25 fish farms. Scheduling technicians has been the main cause of delay.',
        label: 'Company blog',
        path: '/blog',
        subject: 'Trial scheduling',
        opening:
          'Your post on the field trials at 25 fish farms named scheduling technicians as the main cause of delay. That rang a bell.',
      },
      {
        title: 'About Fjord Labs',
        excerpt: 'Fjord Labs builds water-quality sensors that are serviced every quarter.',
        label: 'About page',
        path: '/about',
        subject: 'Service visits at Fjord Labs',
        opening:
          'I read that your water-quality sensors are serviced every quarter. Each new customer adds to that round for good.',
      },
    ],
  },
  {
    name: 'Tern Health',
    domain: 'ternhealth.example.com',
    stories: [
      {
        title: 'Open roles at Tern Health',
        excerpt:
          'Tern Health has three open roles in revenue operations, to support its growing home-visit service.',
        label: 'Careers page',
        path: '/careers',
        subject: 'Hiring in revenue operations',
        opening:
          'Noticed three open roles in revenue operations at Tern Health. Teams usually hire there when the spreadsheets start to creak.',
      },
      {
        title: 'About Tern Health',
        excerpt: 'Tern Health sends nurses to patients at home in Manchester and Liverpool.',
        label: 'About page',
        path: '/about',
        subject: 'Home visits at Tern Health',
        opening:
          'I read that Tern Health sends nurses to patients at home. Time on the road is time away from them.',
      },
    ],
  },
  {
    name: 'Copperline',
    domain: 'copperline.example.com',
    stories: [
      {
        title: 'Copperline launches in Ireland',
        excerpt:
          'Copperline has launched its fibre installation service in Ireland, with a new office in Cork.',
        label: 'Company news',
        path: '/news',
        subject: 'Your launch in Ireland',
        opening:
          'Saw that Copperline has launched its fibre installation service in Ireland. New territory makes travel times hard to guess.',
      },
      {
        title: 'About Copperline',
        excerpt: 'Copperline promises every customer a two-hour arrival window.',
        label: 'About page',
        path: '/about',
        subject: 'Arrival windows at Copperline',
        opening:
          'I noticed that Copperline promises every customer a two-hour arrival window. A single long job can put the whole afternoon at risk.',
      },
    ],
  },
  {
    name: 'Maison Verte',
    domain: 'maisonverte.example.com',
    stories: [
      {
        title: 'Subscriptions are back',
        excerpt: 'Maison Verte has relaunched its weekly flower subscription for offices in Lyon.',
        label: 'Company news',
        path: '/news',
        subject: 'Your weekly rounds in Lyon',
        opening:
          'Good to see that Maison Verte has relaunched its weekly flower subscription. Regular rounds reward a little planning.',
      },
      {
        title: 'About Maison Verte',
        excerpt: 'Maison Verte delivers flowers by cargo bike within a day of cutting.',
        label: 'About page',
        path: '/about',
        subject: 'Cargo bikes at Maison Verte',
        opening:
          'I read that Maison Verte delivers flowers by cargo bike. With so little room on board, the order of stops matters.',
      },
    ],
  },
  {
    name: 'Oakhaven Supply',
    domain: 'oakhaven.example.com',
    stories: [
      {
        title: 'Trade counters open earlier',
        excerpt: 'Oakhaven Supply now delivers to building sites before work starts each morning.',
        label: 'Company news',
        path: '/news',
        subject: 'Early deliveries at Oakhaven Supply',
        opening:
          'Saw that Oakhaven Supply now delivers to building sites before work starts. When everyone wants the first slot, someone has to choose.',
      },
      {
        title: 'About Oakhaven Supply',
        excerpt: 'Oakhaven Supply is a timber merchant with 11 branches that share one fleet.',
        label: 'About page',
        path: '/about',
        subject: 'Sharing a fleet between branches',
        opening:
          'I read that your 11 branches share one fleet. Deciding who gets the truck must take some diplomacy.',
      },
    ],
  },
  {
    name: 'Solstice Energy',
    domain: 'solstice.example.com',
    stories: [
      {
        title: 'A record year for installations',
        excerpt: 'Solstice Energy fitted 3,000 heat pumps last year and has a waiting list for surveys.',
        label: 'Company news',
        path: '/news',
        subject: 'The waiting list for surveys',
        opening:
          'I saw that Solstice Energy fitted 3,000 heat pumps last year and has a waiting list for surveys. Less driving between visits could shorten it.',
      },
      {
        title: 'Train with Solstice Energy',
        excerpt: 'Solstice Energy pairs every apprentice with a senior installer.',
        label: 'Careers page',
        path: '/careers',
        subject: 'Pairing crews at Solstice Energy',
        opening:
          'I like that Solstice Energy pairs every apprentice with a senior installer. It cannot make the rota any simpler.',
      },
    ],
  },
];
