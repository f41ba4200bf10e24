import {Illustration, ListCard, ListRow} from '../../components/ui';

/** Why a permission helps. Each benefit is `{illustration, title, subtitle}`. */
export function BenefitList({benefits}) {
  return (
    <ListCard>
      {benefits.map(benefit => (
        <ListRow
          key={benefit.title}
          title={benefit.title}
          subtitle={benefit.subtitle}
          leading={<Illustration name={benefit.illustration} size={36} />}
        />
      ))}
    </ListCard>
  );
}
